import { listFollowUps } from '@/db/followUpRepository';
import { listJournalPage } from '@/db/journalRepository';
import { findReading } from '@/db/readingRepository';
import { listRuneNotes } from '@/db/runeNoteRepository';
import type { SqlExecutor } from '@/db/sqlExecutor';
import type { DateRange } from '@/domain/localDate';
import type { FollowUp, JournalFilter, Reading } from '@/domain/reading';
import type { RuneNote } from '@/domain/runeNote';

/** Bounds the print time and memory: 100 nine-stone readings are about 320 pages. */
export const MAX_READINGS_PER_DOCUMENT = 100;

/** The user's text that is printed with a reading and stored outside it. */
export type Annotations = {
  followUps: FollowUp[];
  runeNotes: RuneNote[];
};

export type ReadingContent = {
  reading: Reading;
  annotations: Annotations;
};

export type JournalContent = {
  filter: JournalFilter;
  /** Oldest first. */
  readings: Reading[];
  /** The dates of the first and the last of `readings`. */
  readingDateRange: DateRange;
  annotations: Annotations;
};

type JournalContentResult =
  | { kind: 'loaded'; content: JournalContent }
  | { kind: 'noReadings' }
  | { kind: 'tooManyReadings' };

async function loadAnnotations(executor: SqlExecutor, readings: Reading[]): Promise<Annotations> {
  const readingIds = readings.map(({ id }) => id);
  return {
    followUps: await listFollowUps(executor, readingIds),
    runeNotes: await listRuneNotes(executor),
  };
}

export async function loadReadingContent(
  executor: SqlExecutor,
  readingId: string,
): Promise<ReadingContent> {
  const reading = await findReading(executor, readingId);
  if (reading === null) throw new Error(`readingId "${readingId}" is not a saved reading`);
  return { reading, annotations: await loadAnnotations(executor, [reading]) };
}

export async function loadJournalContent(
  executor: SqlExecutor,
  filter: JournalFilter,
): Promise<JournalContentResult> {
  const page = await listJournalPage(executor, filter, null, MAX_READINGS_PER_DOCUMENT);
  if (page.nextCursor !== null) return { kind: 'tooManyReadings' };

  const readings = [...page.items].reverse();
  const startDate = readings.at(0)?.localDate;
  const endDate = readings.at(-1)?.localDate;
  if (startDate === undefined || endDate === undefined) return { kind: 'noReadings' };

  const annotations = await loadAnnotations(executor, readings);
  return {
    kind: 'loaded',
    content: { filter, readings, readingDateRange: { startDate, endDate }, annotations },
  };
}
