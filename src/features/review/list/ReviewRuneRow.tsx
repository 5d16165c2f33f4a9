import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RuneStone } from '@/components/runes/RuneStone';
import { Touchable } from '@/components/Touchable';
import { getRune } from '@/content/runeCatalog';
import type { ReviewItem } from '@/domain/review';
import { countDaysUntilDue, REVIEW_INTERVALS_DAYS } from '@/domain/reviewSchedule';
import type { RuneId } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';
import { useToday } from '@/state/storeHooks';

type Props = {
  runeId: RuneId;
  runeItems: readonly ReviewItem[];
  onPress: () => void;
};

/** A listed rune, with the interval and due date of each of its facets. */
export function ReviewRuneRow({ runeId, runeItems, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const name = getRune(runeId).names[language];

  const lines = runeItems.map((item) => {
    const dayCount = countDaysUntilDue(item, today);
    const isDue = dayCount === 0;
    return {
      facetText: t(`review.facets.${item.facet}`),
      dueText: isDue ? t('review.list.dueToday') : t('review.list.dueIn', { count: dayCount }),
      intervalDays: item.intervalDays,
      isDue,
    };
  });
  const lineLabels = lines.map(({ facetText, dueText }) => `${facetText}, ${dueText}`);

  return (
    <Touchable
      label={[name, ...lineLabels].join('. ')}
      accessibilityHint={t('review.list.editHint')}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 pl-4 pr-2"
    >
      <RuneStone runeId={runeId} width={38} />
      <View className="flex-1 gap-0.5">
        <AppText variant="cardTitle">{name}</AppText>
        {lines.map(({ facetText, dueText, intervalDays, isDue }) => (
          <View key={facetText} className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="caption" color="textMuted" className="min-w-11">
              {facetText}
            </AppText>
            <IntervalDots intervalDays={intervalDays} />
            <AppText
              variant={isDue ? 'captionStrong' : 'caption'}
              color={isDue ? 'accent' : 'textMuted'}
            >
              {dueText}
            </AppText>
          </View>
        ))}
      </View>
      <Icon name="dots-vertical" size={20} />
    </Touchable>
  );
}

/** One dot for each interval, filled up to `intervalDays`. */
function IntervalDots({ intervalDays }: { intervalDays: number }): ReactNode {
  return (
    <View className="flex-row gap-0.5">
      {REVIEW_INTERVALS_DAYS.map((dayCount) => (
        <View
          key={dayCount}
          className={`h-1.5 w-1.5 rounded-full ${dayCount <= intervalDays ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
}
