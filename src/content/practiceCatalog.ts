import type { PracticeId } from '@/domain/practice';

import decisionMaking from './practices/decision-making.json';
import runeStudy from './practices/rune-study.json';
import seasonReview from './practices/season-review.json';
import { practiceSchema, type Practice } from './schemas';

const PRACTICES_BY_ID: Record<PracticeId, Practice> = {
  'rune-study': practiceSchema.parse(runeStudy),
  'decision-making': practiceSchema.parse(decisionMaking),
  'season-review': practiceSchema.parse(seasonReview),
};

export function getPractice(practiceId: PracticeId): Practice {
  return PRACTICES_BY_ID[practiceId];
}
