import { useTranslation } from 'react-i18next';

import { PRACTICE_STEP_COUNT, type PracticeProgress } from '@/domain/practice';

/** Returns "Not started", "Step 3 of 7" or "Completed". */
export function useStatusText(progress: PracticeProgress | undefined): string {
  const { t } = useTranslation();

  if (progress === undefined) return t('practice.status.notStarted');
  if (progress.completed) return t('practice.status.completed');
  return t('common.stepProgress', {
    stepNumber: progress.currentStep + 1,
    stepCount: PRACTICE_STEP_COUNT,
  });
}
