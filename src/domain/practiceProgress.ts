import { PRACTICE_STEP_COUNT, type PracticeProgress } from './practice';
import { toOptionalText } from './text';

export function isLastStep(stepIndex: number): boolean {
  return stepIndex === PRACTICE_STEP_COUNT - 1;
}

export function isStepCompleted(progress: PracticeProgress, stepIndex: number): boolean {
  return progress.completed || stepIndex < progress.currentStep;
}

/** Moves to the next step. After the last step, it sets `completed` and keeps `currentStep`. */
export function completeCurrentStep(progress: PracticeProgress): PracticeProgress {
  if (isLastStep(progress.currentStep)) return { ...progress, completed: true };
  return { ...progress, currentStep: progress.currentStep + 1 };
}

/** Returns null for an unanswered step. */
export function getStepAnswer(progress: PracticeProgress, stepIndex: number): string | null {
  return toOptionalText(progress.stepAnswers[stepIndex] ?? '');
}

/** Pads `stepAnswers` with empty strings up to `stepIndex`. A null `answer` clears the step. */
export function setStepAnswer(
  progress: PracticeProgress,
  stepIndex: number,
  answer: string | null,
): PracticeProgress {
  const stepAnswers = [...progress.stepAnswers];
  while (stepAnswers.length < stepIndex) stepAnswers.push('');
  stepAnswers[stepIndex] = answer ?? '';
  return { ...progress, stepAnswers };
}

/** Returns true for a step that is completed or answered. Editing its answer needs no Premium. */
export function isAnswerEditable(progress: PracticeProgress, stepIndex: number): boolean {
  return isStepCompleted(progress, stepIndex) || getStepAnswer(progress, stepIndex) !== null;
}
