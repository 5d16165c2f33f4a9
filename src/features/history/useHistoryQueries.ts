import type { UseQueryResult } from '@tanstack/react-query';

import { loadHistoryDay, loadHistoryMonth } from '@/db/historyRepository';
import type { HistoryDay, HistoryMonth } from '@/domain/history';
import { getYearMonth, type LocalDate } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

// Storing the rune of a new day invalidates no query, so both keys contain `today`.

export function useHistoryMonth(localDate: LocalDate): UseQueryResult<HistoryMonth> {
  const today = useToday();
  return useDatabaseQuery(
    ['historyMonth', getYearMonth(localDate), today],
    (executor) => loadHistoryMonth(executor, localDate),
    { keepsPreviousData: true },
  );
}

export function useHistoryDay(localDate: LocalDate): UseQueryResult<HistoryDay> {
  const today = useToday();
  return useDatabaseQuery(
    ['historyDay', localDate, today],
    (executor) => loadHistoryDay(executor, localDate),
    { keepsPreviousData: true },
  );
}
