import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RecordScreen } from '@/components/screen/RecordScreen';
import { Screen } from '@/components/screen/Screen';
import { useHaptics } from '@/components/useHaptics';
import { saveReviewAnswer, saveReviewSession } from '@/db/reviewRepository';
import type { ReviewItem } from '@/domain/review';
import {
  advanceReviewQueue,
  createReviewQueue,
  toReviewSession,
  type ReviewAnswer,
} from '@/domain/reviewQueue';
import { filterDueItems } from '@/domain/reviewSchedule';
import { commitWrite } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useToday } from '@/state/storeHooks';
import { useRetryableAction } from '@/state/useRetryableAction';

import { useReviewItems } from '../useReviewItems';
import { Flashcard } from './Flashcard';
import { SessionHeader } from './SessionHeader';
import { SessionSummary } from './SessionSummary';

/** Reviews the due items, or every item when the `scope` route parameter is "all". */
export function ReviewSessionScreen(): ReactNode {
  const itemsQuery = useReviewItems();
  return (
    <RecordScreen query={itemsQuery}>{(items) => <SessionCards items={items} />}</RecordScreen>
  );
}

function SessionCards({ items }: { items: readonly ReviewItem[] }): ReactNode {
  const { t } = useTranslation();
  const { scope } = useLocalSearchParams();
  const runtime = useRuntime();
  const today = useToday();
  const playHaptic = useHaptics();
  const [isRevealed, setIsRevealed] = useState(false);
  const [queue, setQueue] = useState(() => {
    const { createUuid, getRandomUint32 } = runtime.services.randomSource;
    const cards = scope === 'all' ? items : filterDueItems(items, today);
    return createReviewQueue(createUuid(), cards, getRandomUint32);
  });

  const submitAnswer = useRetryableAction(async (answer: ReviewAnswer) => {
    const nextQueue = advanceReviewQueue(queue, answer);
    await commitWrite(runtime, async (executor, context) => {
      await saveReviewAnswer(executor, answer, context);
      await saveReviewSession(executor, toReviewSession(nextQueue), context);
    });
    playHaptic(nextQueue.pendingCards.length === 0 ? 'success' : 'selection');
    setQueue(nextQueue);
    setIsRevealed(false);
  });

  if (queue.cardCount === 0 || items.length === 0) return <Redirect href="/review" />;

  const [card] = queue.pendingCards;
  if (card === undefined) return <SessionSummary queue={queue} items={items} />;

  const { runeId, facet } = card;
  return (
    <Screen
      header={<SessionHeader queue={queue} />}
      footer={
        // The reveal button is inside the card, so that a double tap on it cannot submit an answer.
        <View className="flex-row gap-2">
          <Button
            variant="tonal"
            label={t('review.session.results.missed')}
            isDisabled={!isRevealed}
            onPress={() => submitAnswer.run({ runeId, facet, result: 'missed' })}
            className="flex-1"
          />
          <Button
            label={t('review.session.results.knew')}
            isDisabled={!isRevealed}
            onPress={() => submitAnswer.run({ runeId, facet, result: 'knew' })}
            className="flex-1"
          />
        </View>
      }
    >
      <Flashcard
        key={`${runeId}:${facet}`}
        card={card}
        isRevealed={isRevealed}
        onReveal={() => setIsRevealed(true)}
      />
    </Screen>
  );
}
