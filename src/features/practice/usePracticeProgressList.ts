import type { UseQueryResult } from '@tanstack/react-query';

import { listPracticeProgress } from '@/db/practiceRepository';
import type { PracticeProgress } from '@/domain/practice';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

export function usePracticeProgressList(): UseQueryResult<PracticeProgress[]> {
  return useDatabaseQuery(['practiceProgress'], listPracticeProgress);
}
