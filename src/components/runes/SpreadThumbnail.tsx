import type { ReactNode } from 'react';
import { Ellipse, Rect, Svg } from 'react-native-svg';

import { getSpreadSize, type Spread } from '@/domain/spread';
import { STONE_COLORS } from '@/theme/stoneArtwork';
import { useThemeColors } from '@/theme/themeContext';

const BOX_SIZE = 68;
const CELL_WIDTH = 16;
const CELL_HEIGHT = 17;

type Props = {
  spread: Spread;
  size?: number;
};

export function SpreadThumbnail({ spread, size = BOX_SIZE }: Props): ReactNode {
  const colors = useThemeColors();
  const { columnCount, rowCount } = getSpreadSize(spread);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BOX_SIZE} ${BOX_SIZE}`}>
      <Rect width={BOX_SIZE} height={BOX_SIZE} rx={14} fill={colors.hero} />
      {spread.positions.map(({ index, x, y }) => (
        <Ellipse
          key={index}
          cx={BOX_SIZE / 2 + (x - (columnCount - 1) / 2) * CELL_WIDTH}
          cy={BOX_SIZE / 2 + (y - (rowCount - 1) / 2) * CELL_HEIGHT}
          rx={5.2}
          ry={6.4}
          fill={STONE_COLORS.face}
        />
      ))}
    </Svg>
  );
}
