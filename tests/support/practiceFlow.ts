import { listPracticeProgress } from '@/db/practiceRepository';
import type { PracticeProgress } from '@/domain/practice';
import { ENTER_DURATION_MS } from '@/theme/metrics';

import { insertPracticeProgress } from './learningRecords';
import { advanceTime, launchApp } from './testApp';
import { createTestDevice, TIME_AFTER_GRACE_PERIOD, type TestDevice } from './testDevice';

export const PRACTICE_PATH = '/practices/rune-study';
export const SECOND_STEP_PROGRESS = { currentStep: 1, stepAnswers: ['An open beak'] };
export const COMPLETED_PROGRESS = {
  currentStep: 6,
  completed: true,
  stepAnswers: ['An open beak'],
};

/** Launches for a subscriber. A null `progress` means that the practice is not started. */
export async function launchPractice(
  progress: Partial<PracticeProgress> | null,
  { isLapsed = false, path = PRACTICE_PATH } = {},
) {
  const device = await createTestDevice({ hasPremium: true });
  if (progress !== null) await insertPracticeProgress(device.executor, progress);
  if (isLapsed) device.clock.time = TIME_AFTER_GRACE_PERIOD;
  await launchApp(device, path);
  await advanceTime(ENTER_DURATION_MS);
  return device;
}

export async function getStoredAnswers({ executor }: TestDevice) {
  const [progress] = await listPracticeProgress(executor);
  return progress.stepAnswers;
}
