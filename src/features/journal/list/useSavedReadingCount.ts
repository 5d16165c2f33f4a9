import { countSavedReadings } from '@/db/journalRepository';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

/** Returns undefined until the count has loaded. */
export function useSavedReadingCount(): number | undefined {
  return useDatabaseQuery(['savedReadingCount'], countSavedReadings).data;
}
