import type { DailyRune } from '@/domain/dailyRune';
import type { DateRange, LocalDate } from '@/domain/localDate';
import type { OrientedRune, RuneId } from '@/domain/rune';

import { buildPage, PAGE_SIZE, type Page } from './page';
import type { SqlExecutor } from './sqlExecutor';

export type DailyRuneRow = Omit<DailyRune, 'reversed'> & { reversed: number };

export const DAILY_RUNE_COLUMNS = 'local_date AS localDate, rune_id AS runeId, reversed, note';

export function parseDailyRuneRow(row: DailyRuneRow): DailyRune {
  return { ...row, reversed: row.reversed === 1 };
}

export async function listDailyRunes(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<DailyRune[]> {
  const rows = await executor.getAllAsync<DailyRuneRow>(
    `SELECT ${DAILY_RUNE_COLUMNS} FROM daily_runes
     WHERE local_date BETWEEN ? AND ? ORDER BY local_date`,
    [startDate, endDate],
  );
  return rows.map(parseDailyRuneRow);
}

/** Resolves to the rune stored for `localDate`. If there is none, it stores the result of `drawRune`. */
export async function getOrCreateDailyRune(
  executor: SqlExecutor,
  localDate: LocalDate,
  drawRune: () => OrientedRune,
): Promise<DailyRune> {
  const [storedRune] = await listDailyRunes(executor, { startDate: localDate, endDate: localDate });
  if (storedRune !== undefined) return storedRune;

  const { runeId, reversed } = drawRune();
  await executor.runAsync(
    'INSERT INTO daily_runes (local_date, rune_id, reversed) VALUES (?, ?, ?)',
    [localDate, runeId, Number(reversed)],
  );
  return { localDate, runeId, reversed, note: null };
}

export async function saveDailyNote(
  executor: SqlExecutor,
  { localDate, note }: Pick<DailyRune, 'localDate' | 'note'>,
): Promise<void> {
  await executor.runAsync('UPDATE daily_runes SET note = ? WHERE local_date = ?', [
    note,
    localDate,
  ]);
}

/** Lists the days of `runeId` that have a note, newest first, starting before `cursor`. */
export async function listDailyNotePage(
  executor: SqlExecutor,
  runeId: RuneId,
  cursor: LocalDate | null,
): Promise<Page<DailyRune, LocalDate>> {
  const rows = await executor.getAllAsync<DailyRuneRow>(
    `SELECT ${DAILY_RUNE_COLUMNS} FROM daily_runes
     WHERE rune_id = ?1 AND note IS NOT NULL AND (?2 IS NULL OR local_date < ?2)
     ORDER BY local_date DESC LIMIT ?3`,
    [runeId, cursor, PAGE_SIZE + 1],
  );
  return buildPage(rows.map(parseDailyRuneRow), (dailyRune) => dailyRune.localDate);
}
