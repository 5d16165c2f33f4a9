import type { UseQueryResult } from '@tanstack/react-query';

import { getOrCreateDailyRune } from '@/db/dailyRuneRepository';
import type { DailyRune } from '@/domain/dailyRune';
import { drawRune } from '@/domain/draw';
import { useServices } from '@/state/runtimeContext';
import { useSettings, useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

export function useDailyRune(): UseQueryResult<DailyRune> {
  const today = useToday();
  const { randomSource } = useServices();
  const { reversalsEnabled } = useSettings();

  return useDatabaseQuery(['dailyRune', today], (executor) =>
    getOrCreateDailyRune(executor, today, () =>
      drawRune(randomSource.getRandomUint32, { excludedRuneIds: [], reversalsEnabled }),
    ),
  );
}
