import type { Timestamp } from './localDate';

export const PRACTICE_IDS = ['rune-study', 'decision-making', 'season-review'] as const;

export type PracticeId = (typeof PRACTICE_IDS)[number];

export const PRACTICE_STEP_COUNT = 7;

export type PracticeProgress = {
  practiceId: PracticeId;
  /** Zero-based index of the step to resume at. */
  currentStep: number;
  completed: boolean;
  /** Answers by step index. An unanswered step is absent or an empty string. */
  stepAnswers: string[];
  updatedAt: Timestamp;
};

export function isPracticeId(value: unknown): value is PracticeId {
  return PRACTICE_IDS.some((practiceId) => practiceId === value);
}
