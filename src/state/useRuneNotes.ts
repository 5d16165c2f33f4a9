import type { UseQueryResult } from '@tanstack/react-query';

import { listRuneNotes } from '@/db/runeNoteRepository';
import type { RuneNote } from '@/domain/runeNote';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Loads all notes (at most 24), so that the stones of a reading share one query. */
export function useRuneNotes(): UseQueryResult<RuneNote[]> {
  return useDatabaseQuery(['runeNotes'], listRuneNotes);
}
