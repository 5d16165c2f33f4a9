import { getPractice } from '@/content/practiceCatalog';
import type { PracticeStep } from '@/content/schemas';
import type { PracticeId } from '@/domain/practice';
import type { RuneId } from '@/domain/rune';

export function getPracticeStep(practiceId: PracticeId, stepIndex: number): PracticeStep {
  const step = getPractice(practiceId).steps[stepIndex];
  if (step === undefined) {
    throw new RangeError(`stepIndex ${stepIndex} is out of range for practiceId "${practiceId}"`);
  }
  return step;
}

/** Returns the rune that illustrates a practice: that of its first step. */
export function getCoverRuneId(practiceId: PracticeId): RuneId {
  return getPracticeStep(practiceId, 0).runeId;
}

export function getAnswerFieldKey(practiceId: PracticeId, stepIndex: number): string {
  return `practiceAnswer:${practiceId}:${stepIndex}`;
}
