import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { FlowHeader } from '@/components/screen/FlowHeader';
import type { ReviewQueue } from '@/domain/reviewQueue';

type Props = {
  queue: ReviewQueue;
};

/** Its bar is continuous, because 48 segments of a `StepProgress` do not fit a phone. */
export function SessionHeader({ queue: { cardCount, pendingCards } }: Props): ReactNode {
  const { t } = useTranslation();
  const doneCount = cardCount - pendingCards.length;

  return (
    <FlowHeader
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
      progress={
        <View
          accessible
          role="progressbar"
          aria-label={t('review.session.progress', { doneCount, cardCount })}
        >
          <ProgressBar fraction={doneCount / cardCount} />
        </View>
      }
    />
  );
}
