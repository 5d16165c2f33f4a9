import { pickRandomItem, type RandomUint32Generator } from './draw';
import { REVIEW_FACETS, type ReviewItem, type ReviewResult, type ReviewSession } from './review';

/** The primary key of a `ReviewItem`. */
export type ReviewCard = Pick<ReviewItem, 'runeId' | 'facet'>;

export type ReviewAnswer = ReviewCard & { result: ReviewResult };

/** The in-memory state of a review session. */
export type ReviewQueue = {
  sessionId: string;
  cardCount: number;
  /** The cards that are not known yet. The first one is the current card. */
  pendingCards: ReviewCard[];
  firstAnswers: ReviewAnswer[];
};

function isSameCard(left: ReviewCard, right: ReviewCard): boolean {
  return left.runeId === right.runeId && left.facet === right.facet;
}

function shuffleCards(
  cards: readonly ReviewCard[],
  getRandomUint32: RandomUint32Generator,
): ReviewCard[] {
  if (cards.length === 0) return [];
  const firstCard = pickRandomItem(cards, getRandomUint32);
  const otherCards = cards.filter((card) => card !== firstCard);
  return [firstCard, ...shuffleCards(otherCards, getRandomUint32)];
}

/** Shuffles `cards` within each facet. Names come first, because a theme's answer names its rune. */
export function createReviewQueue(
  sessionId: string,
  cards: readonly ReviewCard[],
  getRandomUint32: RandomUint32Generator,
): ReviewQueue {
  const pendingCards = REVIEW_FACETS.flatMap((facet) => {
    const facetCards = cards.filter((card) => card.facet === facet);
    return shuffleCards(facetCards, getRandomUint32);
  });
  return { sessionId, cardCount: cards.length, pendingCards, firstAnswers: [] };
}

/** Removes a known card from `pendingCards`, and moves a missed card to its end. */
export function advanceReviewQueue(queue: ReviewQueue, answer: ReviewAnswer): ReviewQueue {
  const { result, ...card } = answer;
  const otherCards = queue.pendingCards.filter((pendingCard) => !isSameCard(pendingCard, card));
  const isRepeat = queue.firstAnswers.some((firstAnswer) => isSameCard(firstAnswer, card));
  return {
    ...queue,
    pendingCards: result === 'missed' ? [...otherCards, card] : otherCards,
    firstAnswers: isRepeat ? queue.firstAnswers : [...queue.firstAnswers, answer],
  };
}

/** Counts the first answer of each card that has been answered so far. */
export function toReviewSession({ sessionId, firstAnswers }: ReviewQueue): ReviewSession {
  return {
    id: sessionId,
    knownCount: firstAnswers.filter(({ result }) => result === 'knew').length,
    totalCount: firstAnswers.length,
  };
}
