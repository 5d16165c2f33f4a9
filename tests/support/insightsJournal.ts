import type { SqlExecutor } from '@/db/sqlExecutor';

import { buildStones } from './builders';
import { insertReading } from './testDatabase';

// On 9 January 2027, the last 30 days begin on 11 December and the last year on 10 January.
const SAVED_READINGS = [
  ['2027-01-09', 'three-stones', ['fehu', 'isa', 'jera'], ['work', 'family']],
  ['2027-01-09', 'single', ['fehu'], ['work']],
  ['2026-12-11', 'three-stones', ['fehu', 'laguz', 'jera'], []],
  ['2026-12-10', 'single', ['isa'], ['family']],
  ['2026-01-10', 'single', ['gebo'], ['family']],
  ['2026-01-09', 'timeline', ['fehu', 'gebo', 'uruz'], ['rest']],
  ['2009-03-15', 'single', ['fehu'], []],
] as const;

/** Stores `SAVED_READINGS`, and a draft with Fehu that no count may include. */
export async function insertInsightsJournal(executor: SqlExecutor) {
  for (const [localDate, spreadId, runeIds, tags] of SAVED_READINGS) {
    await insertReading(executor, {
      localDate,
      spreadId,
      stones: buildStones(...runeIds),
      tags: [...tags],
    });
  }
  await insertReading(executor, { status: 'in_progress', stones: buildStones('fehu') });
}
