import { useEffect, useState } from 'react';

import type { JournalCursor } from '@/db/journalQuery';
import { listJournalPage, type JournalEntry } from '@/db/journalRepository';
import type { JournalFilter } from '@/domain/reading';
import { usePagedQuery, type PagedQuery } from '@/state/usePagedQuery';

const SEARCH_DEBOUNCE_MS = 120;

/** Loads the readings that match `filter`. A change of `searchQuery` applies after a debounce. */
export function useJournalPages(filter: JournalFilter): PagedQuery<JournalEntry> {
  const [searchQuery, setSearchQuery] = useState(filter.searchQuery);

  useEffect(() => {
    const timer = setTimeout(() => setSearchQuery(filter.searchQuery), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filter.searchQuery]);

  const debouncedFilter = { ...filter, searchQuery };
  return usePagedQuery<JournalEntry, JournalCursor>(
    ['journal', debouncedFilter],
    (executor, cursor) => listJournalPage(executor, debouncedFilter, cursor),
  );
}
