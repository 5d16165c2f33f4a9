import { countSavedReadingsWithRune } from '@/db/journalRepository';
import type { RuneId } from '@/domain/rune';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

/** Returns undefined until the count has loaded. */
export function useRuneReadingCount(runeId: RuneId): number | undefined {
  return useDatabaseQuery(['runeReadingCount', runeId], (executor) =>
    countSavedReadingsWithRune(executor, runeId),
  ).data;
}
