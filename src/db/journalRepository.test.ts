import { EMPTY_JOURNAL_FILTER } from '@/domain/reading';
import { buildStones, buildWriteContext } from '@tests/support/builders';
import {
  insertFollowUp,
  insertReading,
  listReadingIds,
  openTestExecutor,
} from '@tests/support/testDatabase';

import { deleteFollowUp } from './followUpRepository';
import { buildJournalQuery } from './journalQuery';
import {
  countSavedReadings,
  countSavedReadingsWithRune,
  findAnniversaryReading,
  listJournalPage,
} from './journalRepository';

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

describe('listJournalPage', () => {
  it('sorts by localDate, then createdAt, newest first', async () => {
    await insertReading(executor, { id: 'morning', createdAt: '2027-01-09T08:00:00.000Z' });
    await insertReading(executor, {
      id: 'backdated',
      createdAt: '2027-01-09T22:00:00.000Z',
      localDate: '2022-01-01',
    });
    await insertReading(executor, { id: 'evening', createdAt: '2027-01-09T20:00:00.000Z' });

    expect(await listReadingIds(executor)).toEqual(['evening', 'morning', 'backdated']);
  });

  it('omits the draft', async () => {
    await insertReading(executor, { status: 'in_progress' });

    expect(await listReadingIds(executor)).toEqual([]);
  });

  it.each([null, 'work'])(
    'continues after the cursor among equal timestamps, with tag %s',
    async (tag) => {
      for (const id of ['a', 'b', 'c', 'd']) await insertReading(executor, { id, tags: ['work'] });
      const filter = { ...EMPTY_JOURNAL_FILTER, tag };
      const { nextCursor } = await listJournalPage(executor, filter, null, 2);

      const lastPage = await listJournalPage(executor, filter, nextCursor, 2);

      expect(lastPage).toMatchObject({ items: [{ id: 'b' }, { id: 'a' }], nextCursor: null });
    },
  );

  it('includes both ends of a date range', async () => {
    for (const day of ['01', '02', '03', '04'])
      await insertReading(executor, { id: day, localDate: `2027-01-${day}` });

    expect(
      await listReadingIds(executor, {
        dateRange: { startDate: '2027-01-02', endDate: '2027-01-03' },
      }),
    ).toEqual(['03', '02']);
  });

  it('combines the criteria with AND', async () => {
    const matchingFields = {
      tags: ['work'],
      spreadId: 'timeline',
      stones: buildStones('fehu', 'isa', 'jera'),
    };
    await insertReading(executor, { ...matchingFields, id: 'matching' });
    await insertReading(executor, { ...matchingFields, tags: ['home'] });
    await insertReading(executor, { ...matchingFields, spreadId: 'three-stones' });
    await insertReading(executor, {
      ...matchingFields,
      stones: buildStones('uruz', 'isa', 'jera'),
    });

    expect(
      await listReadingIds(executor, { tag: 'Work', spreadId: 'timeline', runeId: 'fehu' }),
    ).toEqual(['matching']);
  });

  it.each([
    {},
    { tag: 'work' },
    { spreadId: 'cross' },
    { runeId: 'fehu' },
    { searchQuery: 'team' },
    { searchQuery: 'team', tag: 'work' },
  ])('reads filter %j in index order, without sorting', async (filter) => {
    const { sql, parameters } = buildJournalQuery({ ...EMPTY_JOURNAL_FILTER, ...filter }, null);

    const plan = await executor.getAllAsync(
      `EXPLAIN QUERY PLAN SELECT readings.* ${sql}`,
      parameters,
    );

    expect(JSON.stringify(plan)).not.toContain('TEMP B-TREE');
  });
});

describe('search', () => {
  it.each([
    ['ete', 'Été', 'hiver'],
    ['coeur', 'cœur', 'cour'],
    ['cœur', 'coeur', 'cour'],
    ["l'eau", 'l’eau', 'leau'],
    ['100%', '100%', '1000'],
    ['a_b', 'a_b', 'axb'],
    ['a*b', 'a*b', 'axxb'],
    ['why?', 'why?', 'whys'],
    ['[ab]', '[ab]', 'a'],
    ['"yes"', '“yes”', 'yes'],
    ['sextant', 'sextants', 'extant'],
    ['🌿', 'a🌿', 'a🌲'],
    ['team new', 'a new team', 'a new job'],
  ])('for %s finds %s and not %s', async (searchQuery, matchingText, otherText) => {
    await insertReading(executor, { id: 'matching', reflection: matchingText });
    await insertReading(executor, { reflection: otherText });

    expect(await listReadingIds(executor, { searchQuery })).toEqual(['matching']);
  });

  it.each([
    ['the question', { question: 'Which harbour?' }],
    ['a tag', { tags: ['Harbour'] }],
    [
      'a stone note',
      {
        spreadId: 'single',
        stones: [{ positionIndex: 0, runeId: 'isa', reversed: false, note: 'harbour' }],
      },
    ],
  ])('covers %s', async (_field, overrides) => {
    await insertReading(executor, { id: 'matching', ...overrides });
    await insertReading(executor);

    expect(await listReadingIds(executor, { searchQuery: 'harbour' })).toEqual(['matching']);
  });

  it('combines with a tag', async () => {
    await insertReading(executor, { id: 'matching', reflection: 'harbour', tags: ['work'] });
    await insertReading(executor, { reflection: 'harbour' });
    await insertReading(executor, { tags: ['work'] });

    expect(await listReadingIds(executor, { searchQuery: 'harbour', tag: 'work' })).toEqual([
      'matching',
    ]);
  });

  it('covers a follow-up', async () => {
    await insertReading(executor, { id: 'matching' });

    await insertFollowUp(executor, 'matching', { text: 'harbour' });

    expect(await listReadingIds(executor, { searchQuery: 'harbour' })).toEqual(['matching']);
  });

  it('stops matching a deleted follow-up', async () => {
    const reading = await insertReading(executor);
    const followUp = await insertFollowUp(executor, reading.id, { text: 'harbour' });

    await deleteFollowUp(executor, followUp, buildWriteContext());

    expect(await listReadingIds(executor, { searchQuery: 'harbour' })).toEqual([]);
  });
});

describe('the counts', () => {
  beforeEach(async () => {
    await insertReading(executor, { stones: buildStones('fehu', 'isa', 'jera') });
    await insertReading(executor, { stones: buildStones('uruz', 'isa', 'jera') });
    await insertReading(executor, { stones: buildStones('fehu'), status: 'in_progress' });
  });

  it('of all readings omit the draft', async () => {
    expect(await countSavedReadings(executor)).toBe(2);
  });

  it('of one rune omit the draft', async () => {
    expect(await countSavedReadingsWithRune(executor, 'fehu')).toBe(1);
  });
});

describe('findAnniversaryReading', () => {
  it('finds the latest earlier year with the same month and day', async () => {
    for (const localDate of ['2023-01-09', '2025-01-09', '2026-01-08', '2027-01-09'])
      await insertReading(executor, { localDate });

    expect(await findAnniversaryReading(executor, '2027-01-09')).toMatchObject({
      localDate: '2025-01-09',
    });
  });
});
