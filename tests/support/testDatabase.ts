import { initializeDatabase } from '@/db/database';
import { finalizeDraft, saveDraft } from '@/db/draftRepository';
import { saveFollowUp } from '@/db/followUpRepository';
import { listJournalPage } from '@/db/journalRepository';
import { saveReflection } from '@/db/readingRepository';
import { markRevisitDone, setRevisitDate } from '@/db/revisitRepository';
import type { SqlExecutor } from '@/db/sqlExecutor';
import { addReadingTag } from '@/db/tagRepository';
import {
  EMPTY_JOURNAL_FILTER,
  type FollowUp,
  type JournalFilter,
  type Reading,
} from '@/domain/reading';

import { buildFollowUp, buildReading, buildWriteContext } from './builders';
import { openNodeConnection } from './nodeConnection';

/** Opens a migrated in-memory database for a repository test. */
export async function openTestExecutor(): Promise<SqlExecutor> {
  const connection = openNodeConnection();
  await initializeDatabase(connection);
  return connection;
}

/** Stores a reading through the repositories, as the app does on `localDate`. */
export async function insertReading(
  executor: SqlExecutor,
  overrides: Partial<Reading> = {},
): Promise<Reading> {
  const reading = buildReading(overrides);
  const { id: readingId, reflection, revisitOn } = reading;
  const context = buildWriteContext({ timestamp: reading.createdAt, localDate: reading.localDate });

  await saveDraft(executor, reading, context);
  if (reading.status === 'in_progress') return reading;

  await finalizeDraft(executor, readingId, context);
  if (reflection !== null) await saveReflection(executor, { readingId, reflection }, context);
  if (revisitOn !== null) await setRevisitDate(executor, { readingId, revisitOn }, context);
  if (reading.revisitDone) await markRevisitDone(executor, readingId, context);
  for (const label of reading.tags) await addReadingTag(executor, { readingId, label }, context);
  return reading;
}

export async function insertReadings(executor: SqlExecutor, readingCount: number) {
  for (let index = 0; index < readingCount; index += 1) await insertReading(executor);
}

export async function insertFollowUp(
  executor: SqlExecutor,
  readingId: string,
  overrides: Partial<FollowUp> = {},
): Promise<FollowUp> {
  const followUp = buildFollowUp(readingId, overrides);
  await saveFollowUp(executor, followUp, buildWriteContext());
  return followUp;
}

/** Resolves to the ids on the first journal page that matches `criteria`. */
export async function listReadingIds(
  executor: SqlExecutor,
  criteria: Partial<JournalFilter> = {},
): Promise<string[]> {
  const { items } = await listJournalPage(executor, { ...EMPTY_JOURNAL_FILTER, ...criteria }, null);
  return items.map(({ id }) => id);
}
