import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DatabaseTask } from '@/db/database';

import { useRuntime } from './runtimeContext';

type Options = {
  enabled?: boolean;
  /** Keeps the previous result on screen while the result for a new `queryKey` loads. */
  keepsPreviousData?: boolean;
};

/** Reads through the database queue. `queryKey` must contain every value that `task` depends on. */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  task: DatabaseTask<Result>,
  { enabled = true, keepsPreviousData = false }: Options = {},
): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery<Result>({
    queryKey,
    queryFn: () => database.runQuery(task),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
