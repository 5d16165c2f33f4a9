import type { PracticeId, PracticeProgress } from '@/domain/practice';
import { completeCurrentStep, isStepCompleted, setStepAnswer } from '@/domain/practiceProgress';
import type { WriteContext } from '@/domain/writeContext';

import { recordActivity } from './activityRepository';
import type { SqlExecutor } from './sqlExecutor';

type PracticeProgressRow = Omit<PracticeProgress, 'completed' | 'stepAnswers'> & {
  completed: number;
  stepAnswersJson: string;
};

type StepKey = {
  practiceId: PracticeId;
  stepIndex: number;
};

/** Lists the progress of the started practices (at most 3), in the order in which they started. */
export async function listPracticeProgress(executor: SqlExecutor): Promise<PracticeProgress[]> {
  const rows = await executor.getAllAsync<PracticeProgressRow>(
    `SELECT practice_id AS practiceId, current_step AS currentStep, completed,
       updated_at AS updatedAt, step_answers_json AS stepAnswersJson
     FROM practice_progress ORDER BY rowid`,
    [],
  );
  return rows.map(({ stepAnswersJson, ...row }) => ({
    ...row,
    completed: row.completed === 1,
    stepAnswers: JSON.parse(stepAnswersJson),
  }));
}

/** Resolves to null when `practiceId` has not been started. */
async function findPracticeProgress(
  executor: SqlExecutor,
  practiceId: PracticeId,
): Promise<PracticeProgress | null> {
  const progressList = await listPracticeProgress(executor);
  return progressList.find((progress) => progress.practiceId === practiceId) ?? null;
}

async function saveProgress(
  executor: SqlExecutor,
  { practiceId, currentStep, completed, stepAnswers }: Omit<PracticeProgress, 'updatedAt'>,
  context: WriteContext,
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO practice_progress (practice_id, current_step, completed, step_answers_json, updated_at)
     VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT (practice_id) DO UPDATE
     SET current_step = ?2, completed = ?3, step_answers_json = ?4, updated_at = ?5`,
    [practiceId, currentStep, Number(completed), JSON.stringify(stepAnswers), context.timestamp],
  );
}

/** Puts `practiceId` at its first step with no answers, replacing any existing progress. */
export function startPractice(
  executor: SqlExecutor,
  practiceId: PracticeId,
  context: WriteContext,
): Promise<void> {
  const progress = { practiceId, currentStep: 0, completed: false, stepAnswers: [] };
  return saveProgress(executor, progress, context);
}

/** Stores the answer of one step. It does nothing when the progress has been deleted. */
export async function savePracticeAnswer(
  executor: SqlExecutor,
  { practiceId, stepIndex, answer }: StepKey & { answer: string | null },
  context: WriteContext,
): Promise<void> {
  const progress = await findPracticeProgress(executor, practiceId);
  if (progress === null) return;
  await saveProgress(executor, setStepAnswer(progress, stepIndex, answer), context);
}

/** Completes the current step and records its event. It does nothing for a completed step. */
export async function completePracticeStep(
  executor: SqlExecutor,
  { practiceId, stepIndex }: StepKey,
  context: WriteContext,
): Promise<void> {
  const progress = await findPracticeProgress(executor, practiceId);
  if (progress !== null && isStepCompleted(progress, stepIndex)) return;
  if (progress?.currentStep !== stepIndex) {
    throw new Error(`stepIndex ${stepIndex} is not the current step of practiceId "${practiceId}"`);
  }
  await saveProgress(executor, completeCurrentStep(progress), context);
  await recordActivity(executor, { type: 'practice', refId: practiceId, stepIndex }, context);
}

/** Deletes the progress and the answers of `practiceId`. Its events stay in the history. */
export async function deletePracticeProgress(
  executor: SqlExecutor,
  practiceId: PracticeId,
): Promise<void> {
  await executor.runAsync('DELETE FROM practice_progress WHERE practice_id = ?', [practiceId]);
}
