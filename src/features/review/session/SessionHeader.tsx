import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { CONTENT_COLUMN_CLASS } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import type { ReviewQueue } from '@/domain/reviewQueue';

type Props = {
  queue: ReviewQueue;
};

/** Its bar is continuous, because 48 segments of a `StepProgress` do not fit a phone. */
export function SessionHeader({ queue: { cardCount, pendingCards } }: Props): ReactNode {
  const { t } = useTranslation();
  const doneCount = cardCount - pendingCards.length;

  return (
    <View className="pb-4">
      <ScreenHeader
        leaveIcon="close"
        title={t('review.title')}
        actions={
          <AppText
            aria-hidden
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            className="pr-2.5"
          >
            {doneCount} / {cardCount}
          </AppText>
        }
      />
      <View className={CONTENT_COLUMN_CLASS}>
        <View
          accessible
          role="progressbar"
          aria-label={t('review.session.progress', { doneCount, cardCount })}
          className="h-[3px] overflow-hidden rounded-full bg-border"
        >
          <View
            className="h-full bg-accent"
            style={{ width: `${(100 * doneCount) / cardCount}%` }}
          />
        </View>
      </View>
    </View>
  );
}
