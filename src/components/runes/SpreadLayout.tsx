import type { ReactNode } from 'react';
import { View } from 'react-native';

import { findStone, type Stone } from '@/domain/reading';
import {
  getSpreadSize,
  MAX_LABELED_POSITION_COUNT,
  type Spread,
  type SpreadPosition,
} from '@/domain/spread';
import { getStoneHeight } from '@/theme/stoneArtwork';

import { CARD_CLASSES } from '../Card';
import { useContentWidth } from '../useContentWidth';
import { SpreadSlot, type SlotInteraction } from './SpreadSlot';
import { StoneGlow } from './StoneGlow';

const MAX_STONE_WIDTHS = {
  small: { label: 58, number: 40 },
  medium: { label: 66, number: 54 },
  large: { label: 148, number: 72 },
};

const MAX_SPREAD_WIDTH = 480;
const HORIZONTAL_PADDING = 8;
const CELL_TO_STONE_WIDTH_RATIO = 1.4;
const CELL_VERTICAL_SPACING = 12;

type Props = {
  spread: Spread;
  stones: readonly Stone[];
  size?: keyof typeof MAX_STONE_WIDTHS;
  getInteraction?: (positionIndex: number) => SlotInteraction;
  className?: string;
  /** Rendered inside the card, below the stones. */
  children?: ReactNode;
};

/** A hero card with `stones` in the shape of `spread`. */
export function SpreadLayout({
  spread,
  stones,
  size = 'medium',
  getInteraction,
  className = '',
  children,
}: Props): ReactNode {
  const availableWidth = Math.min(MAX_SPREAD_WIDTH, useContentWidth() - 2 * HORIZONTAL_PADDING);
  const { columnCount, rowCount } = getSpreadSize(spread);
  const caption = spread.positionCount <= MAX_LABELED_POSITION_COUNT ? 'label' : 'number';
  const stoneWidth = Math.min(
    MAX_STONE_WIDTHS[size][caption],
    availableWidth / columnCount / CELL_TO_STONE_WIDTH_RATIO,
  );
  const cellWidth = stoneWidth * CELL_TO_STONE_WIDTH_RATIO;
  const cellHeight = getStoneHeight(stoneWidth) + CELL_VERTICAL_SPACING;

  function renderSlot(position: SpreadPosition): ReactNode {
    return (
      <SpreadSlot
        position={position}
        stone={findStone(stones, position.index)}
        stoneWidth={stoneWidth}
        caption={caption}
        {...getInteraction?.(position.index)}
      />
    );
  }

  return (
    <View
      className={`items-center justify-center overflow-hidden py-3.5 ${CARD_CLASSES.hero} ${className}`}
      style={{ paddingHorizontal: HORIZONTAL_PADDING }}
    >
      {size === 'large' && <StoneGlow radius={availableWidth} intensity={0.22} />}
      {caption === 'label' ? (
        // Labels have no fixed height, so these positions are columns in the flex layout.
        <View className="flex-row" style={{ width: availableWidth }}>
          {spread.positions.map((position) => (
            <View
              key={position.index}
              className="flex-1"
              style={{
                marginTop: position.y * cellHeight,
                marginBottom: (rowCount - 1 - position.y) * cellHeight,
              }}
            >
              {renderSlot(position)}
            </View>
          ))}
        </View>
      ) : (
        <View style={{ width: columnCount * cellWidth, height: rowCount * cellHeight }}>
          {spread.positions.map((position) => (
            <View
              key={position.index}
              className="absolute"
              style={{
                left: position.x * cellWidth,
                top: position.y * cellHeight,
                width: cellWidth,
              }}
            >
              {renderSlot(position)}
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}
