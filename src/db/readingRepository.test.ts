import { buildStones, buildWriteContext } from '@tests/support/builders';
import {
  insertFollowUp,
  insertReading,
  listReadingIds,
  openTestExecutor,
} from '@tests/support/testDatabase';

import {
  deleteReading,
  findReading,
  replacePhysicalStones,
  saveReflection,
  setPhysicalReadingDate,
} from './readingRepository';

const readingId = 'reading';
const context = buildWriteContext();
let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

async function listEventDates(type) {
  const rows = await executor.getAllAsync('SELECT local_date FROM activity_events WHERE type = ?', [
    type,
  ]);
  return rows.map((row) => row.local_date);
}

describe('findReading', () => {
  it('returns every stored field', async () => {
    const reading = await insertReading(executor, {
      spreadId: 'single',
      question: `'); DROP TABLE readings; --`,
      stones: [{ positionIndex: 0, runeId: 'fehu', reversed: true, note: '{"text": "🌿\n"}' }],
      reflection: 'Été\nà Montréal',
      tags: ['work', 'a "quoted" tag'],
      revisitOn: '2027-11-07',
      revisitDone: true,
    });

    expect(await findReading(executor, reading.id)).toEqual(reading);
  });

  it('does not return the draft', async () => {
    await insertReading(executor, { id: readingId, status: 'in_progress' });

    expect(await findReading(executor, readingId)).toBeNull();
  });
});

describe('saveReflection', () => {
  it('records one journal_edit event a day', async () => {
    await insertReading(executor, { id: readingId });

    for (const localDate of ['2027-01-09', '2027-01-09', '2027-01-10']) {
      await saveReflection(
        executor,
        { readingId, reflection: 'text' },
        buildWriteContext({ localDate }),
      );
    }

    expect(await listEventDates('journal_edit')).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('records no event for a deleted reading', async () => {
    await saveReflection(executor, { readingId, reflection: 'text' }, context);

    expect(await listEventDates('journal_edit')).toEqual([]);
  });
});

describe('replacePhysicalStones', () => {
  it('rejects a digital reading', async () => {
    await insertReading(executor, { id: readingId, mode: 'digital' });

    const replacement = replacePhysicalStones(
      executor,
      { readingId, stones: buildStones('fehu', 'uruz', 'isa') },
      context,
    );

    await expect(replacement).rejects.toThrow('not a saved reading with mode "physical"');
  });
});

describe('setPhysicalReadingDate', () => {
  it('moves the cast event', async () => {
    await insertReading(executor, { id: readingId, mode: 'physical' });

    await setPhysicalReadingDate(executor, { readingId, localDate: '2022-03-04' }, context);

    expect(await listEventDates('cast')).toEqual(['2022-03-04']);
  });

  it.each([{ tag: 'work' }, { searchQuery: 'work' }])(
    'reorders the results of %j',
    async (filter) => {
      await insertReading(executor, { id: 'other', tags: ['work'], localDate: '2025-01-01' });
      await insertReading(executor, { id: readingId, tags: ['work'], mode: 'physical' });

      await setPhysicalReadingDate(executor, { readingId, localDate: '2022-03-04' }, context);

      expect(await listReadingIds(executor, filter)).toEqual(['other', readingId]);
    },
  );
});

describe('deleteReading', () => {
  it.each(['stones', 'reading_tags', 'tags', 'follow_ups', 'activity_events'])(
    'leaves no row in %s',
    async (tableName) => {
      await insertReading(executor, { id: readingId, tags: ['work'] });
      await insertFollowUp(executor, readingId);

      await deleteReading(executor, readingId);

      expect(await executor.getAllAsync(`SELECT * FROM ${tableName}`, [])).toEqual([]);
    },
  );
});
