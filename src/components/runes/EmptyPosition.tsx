import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { DEFAULT_STONE_OUTLINE, getStoneHeight, STONE_BOX } from '@/theme/stoneArtwork';
import { useThemeColors } from '@/theme/themeContext';

import { AppText } from '../AppText';

type Props = {
  positionNumber: number;
  width: number;
};

/** The dashed outline of a position that has no stone yet. */
export function EmptyPosition({ positionNumber, width }: Props): ReactNode {
  const { heroAccent } = useThemeColors();
  return (
    <View>
      <Svg
        width={width}
        height={getStoneHeight(width)}
        viewBox={`0 0 ${STONE_BOX.width} ${STONE_BOX.height}`}
      >
        <Path
          d={DEFAULT_STONE_OUTLINE}
          transform="translate(0 3)"
          fill="none"
          stroke={heroAccent}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          strokeDasharray="4 5"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <AppText variant="cardTitle" color="heroAccent">
          {positionNumber}
        </AppText>
      </View>
    </View>
  );
}
