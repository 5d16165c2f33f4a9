import type { LocalDate, Timestamp } from './localDate';
import type { RuneId } from './rune';

export const REVIEW_FACETS = ['name', 'theme'] as const;

export type ReviewFacet = (typeof REVIEW_FACETS)[number];

export const REVIEW_RESULTS = ['knew', 'missed'] as const;

export type ReviewResult = (typeof REVIEW_RESULTS)[number];

export type ReviewItem = {
  runeId: RuneId;
  facet: ReviewFacet;
  addedAt: Timestamp;
  lastResult: ReviewResult | null;
  lastReviewedAt: Timestamp | null;
  /** Days from the last due review to `dueDate`. It is 0 for a new or missed item. */
  intervalDays: number;
  dueDate: LocalDate;
};

export type ReviewSession = {
  id: string;
  knownCount: number;
  totalCount: number;
};
