import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Page } from '@/db/page';
import type { SqlExecutor } from '@/db/sqlExecutor';

import { useRuntime } from './runtimeContext';

/** Its `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<Item, Cursor>(
  queryKey: QueryKey,
  loadPage: (executor: SqlExecutor, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): PagedQuery<Item> {
  const { database } = useRuntime();
  const isFocused = useIsFocused();

  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, { cursor: Cursor | null }>({
    queryKey,
    queryFn: ({ pageParam }) =>
      database.runQuery((executor) => loadPage(executor, pageParam.cursor)),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A refetch reloads every loaded page, so it waits until the list is visible again.
    enabled: isFocused,
  });
}
