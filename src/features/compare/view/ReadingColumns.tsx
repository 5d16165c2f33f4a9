import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import type { ReadingPair } from '@/domain/comparison';
import type { Reading } from '@/domain/reading';
import { useDateFormatter } from '@/state/useDateFormatter';

type Props = {
  readings: ReadingPair;
  renderColumn: (reading: Reading) => ReactNode;
};

/** A card with one column for each reading, headed by its date. */
export function ReadingColumns({ readings, renderColumn }: Props): ReactNode {
  const formatDate = useDateFormatter();

  return (
    <View className={`flex-row ${CARD_CLASSES.surface}`}>
      {readings.map((reading, index) => (
        <View
          key={reading.id}
          className={`w-1/2 gap-1.5 p-3 ${index === 0 ? '' : 'border-l border-border'}`}
        >
          <AppText variant="overline" color="accent" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
            {formatDate(reading.localDate, 'shortDayMonth')}
          </AppText>
          {renderColumn(reading)}
        </View>
      ))}
    </View>
  );
}
