import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { openReading } from '@/components/navigation';
import { Touchable } from '@/components/Touchable';
import { useContentWidth } from '@/components/useContentWidth';
import { getReadingTitle } from '@/content/readingTitle';
import { getSpread } from '@/content/spreadCatalog';
import {
  attachPositions,
  countSharedRunes,
  isRuneShared,
  type ReadingPair,
} from '@/domain/comparison';
import type { Reading } from '@/domain/reading';
import { getSpreadSize } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';
import { useDateFormatter } from '@/state/useDateFormatter';

import { ComparedStone } from './ComparedStone';
import { SharedMark } from './SharedMark';

const COLUMN_PADDING = 10;
const MAX_CELL_WIDTH = 72;
const CELL_HEIGHT_TO_WIDTH_RATIO = 1.2;
const STONE_TO_CELL_WIDTH_RATIO = 0.84;

type Props = {
  readings: ReadingPair;
};

type ColumnProps = Props & {
  reading: Reading;
};

/** A hero card with both spreads in their real shapes. Each half opens its reading. */
export function SpreadPairCard({ readings }: Props): ReactNode {
  const { t } = useTranslation();
  const [earlierReading, laterReading] = readings;
  const sharedRuneCount = countSharedRunes(readings);

  return (
    <View className={`gap-3.5 py-4 ${CARD_CLASSES.hero}`}>
      <View className="flex-row">
        <SpreadColumn readings={readings} reading={earlierReading} />
        <View className="w-px bg-heroAccent opacity-25" />
        <SpreadColumn readings={readings} reading={laterReading} />
      </View>
      <View className="flex-row items-center justify-center gap-2 px-4">
        {sharedRuneCount > 0 && <SharedMark />}
        <AppText variant="captionStrong" color="heroAccent" className="shrink">
          {t('compare.sharedCount', { count: sharedRuneCount })}
        </AppText>
      </View>
    </View>
  );
}

function SpreadColumn({ readings, reading }: ColumnProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const title = getReadingTitle(reading, language);
  const date = formatDate(reading.localDate, 'shortDayMonth');
  const spreadName = getSpread(reading.spreadId).names[language];
  const textProps = { maxFontSizeMultiplier: CONSTRAINED_FONT_SCALE, className: 'text-center' };

  return (
    <Touchable
      role="link"
      label={`${title}, ${date}, ${spreadName}`}
      accessibilityHint={t('compare.openReadingHint')}
      onPress={() => openReading(reading.id)}
      className="flex-1 gap-0.5"
      style={{ paddingHorizontal: COLUMN_PADDING }}
    >
      <AppText variant="overline" color="heroAccent" {...textProps}>
        {date}
      </AppText>
      <SpreadShape readings={readings} reading={reading} />
      <AppText variant="caption" color="onHeroMuted" {...textProps}>
        {spreadName}
      </AppText>
      <AppText variant="tileTitle" color="onHero" numberOfLines={6} {...textProps}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** Draws `reading` at the scale, and in the height, that both spreads of `readings` fit. */
function SpreadShape({ readings, reading }: ColumnProps): ReactNode {
  const availableWidth = useContentWidth() / 2 - 2 * COLUMN_PADDING;
  const sizes = readings.map(({ spreadId }) => getSpreadSize(getSpread(spreadId)));
  const maxColumnCount = Math.max(...sizes.map((size) => size.columnCount));
  const maxRowCount = Math.max(...sizes.map((size) => size.rowCount));
  const cellWidth = Math.min(MAX_CELL_WIDTH, availableWidth / maxColumnCount);
  const cellHeight = cellWidth * CELL_HEIGHT_TO_WIDTH_RATIO;
  const spread = getSpread(reading.spreadId);
  const { columnCount, rowCount } = getSpreadSize(spread);

  return (
    <View
      className="mb-1 mt-3 items-center justify-center"
      style={{ height: maxRowCount * cellHeight }}
    >
      <View style={{ width: columnCount * cellWidth, height: rowCount * cellHeight }}>
        {attachPositions(spread, reading.stones).map(({ position, ...stone }) => (
          <View
            key={position.index}
            className="absolute items-center"
            style={{ left: position.x * cellWidth, top: position.y * cellHeight, width: cellWidth }}
          >
            <ComparedStone
              stone={stone}
              width={cellWidth * STONE_TO_CELL_WIDTH_RATIO}
              isShared={isRuneShared(readings, stone.runeId)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
