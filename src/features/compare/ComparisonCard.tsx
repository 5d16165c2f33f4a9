import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CARD_CLASSES } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { getComparisonPath } from '@/components/navigation';
import { Touchable } from '@/components/Touchable';
import { getReadingTitle } from '@/content/readingTitle';
import type { ComparisonEntry } from '@/db/comparisonRepository';
import { countSharedRunes } from '@/domain/comparison';
import { toLocalDate } from '@/domain/localDate';
import { getExcerpt } from '@/domain/text';
import { useLanguage } from '@/i18n/useLanguage';
import { useClockState } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

import { ReadingSummary } from './ReadingSummary';

type Props = {
  entry: ComparisonEntry;
  onDelete: () => void;
};

export function ComparisonCard({ entry, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const { timeZone } = useClockState();
  const [earlierReading, laterReading] = entry.readings;
  const dateText = t('compare.comparedOn', {
    date: formatDate(toLocalDate(new Date(entry.createdAt), timeZone), 'dayMonth'),
  });
  const pairLabel = t('compare.pairLabel', {
    earlierTitle: getReadingTitle(earlierReading, language),
    laterTitle: getReadingTitle(laterReading, language),
  });

  return (
    <View>
      <Touchable
        label={`${pairLabel}, ${dateText}`}
        onPress={() => router.navigate(getComparisonPath(entry.id))}
        className={`gap-2.5 p-4 ${CARD_CLASSES.surface}`}
      >
        <AppText variant="overline" color="accent" className="mb-1 pr-8">
          {dateText}
        </AppText>
        <ReadingSummary reading={earlierReading} />
        <ReadingSummary reading={laterReading} />
        {entry.note !== '' && (
          <AppText color="textMuted" numberOfLines={2}>
            {getExcerpt(entry.note)}
          </AppText>
        )}
        <View className="items-start">
          <Badge
            icon="link-variant"
            label={t('compare.sharedCount', { count: countSharedRunes(entry.readings) })}
          />
        </View>
      </Touchable>
      <View className="absolute right-1 top-1">
        <IconButton
          icon="trash-can-outline"
          iconSize={20}
          color="textMuted"
          label={t('compare.delete.listButton', { readings: pairLabel })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
