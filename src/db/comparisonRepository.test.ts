import { buildWriteContext } from '@tests/support/builders';
import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import {
  createComparison,
  deleteComparison,
  findComparison,
  listComparisonPage,
  saveComparisonNote,
} from './comparisonRepository';
import { countSavedReadings } from './journalRepository';

const NEW_COMPARISON = { readingAId: 'later', readingBId: 'earlier', note: 'It’s 100% "mine"' };
const SELECT_COMPARE_EVENTS = `SELECT local_date, ref_id FROM activity_events WHERE type = 'compare'`;

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
  await insertReading(executor, { id: 'earlier', localDate: '2026-12-01' });
  await insertReading(executor, { id: 'later', localDate: '2027-01-05' });
});

function insertComparison(overrides = {}, contextOverrides = {}) {
  return createComparison(
    executor,
    { ...NEW_COMPARISON, ...overrides },
    buildWriteContext(contextOverrides),
  );
}

describe('createComparison', () => {
  it('stores the note and both readings', async () => {
    const comparisonId = await insertComparison();

    expect(await findComparison(executor, comparisonId)).toMatchObject({
      note: 'It’s 100% "mine"',
      createdAt: '2027-01-09T08:41:00.000Z',
      readings: [{ id: 'earlier' }, { id: 'later' }],
    });
  });

  it('records a compare event that refers to the comparison', async () => {
    const comparisonId = await insertComparison();

    expect(await executor.getAllAsync(SELECT_COMPARE_EVENTS, [])).toEqual([
      { local_date: '2027-01-09', ref_id: comparisonId },
    ]);
  });

  it.each(['later', 'draft', 'unknown'])(
    'rejects readingAId "later" with readingBId "%s"',
    async (readingBId) => {
      await insertReading(executor, { id: 'draft', status: 'in_progress' });

      await expect(insertComparison({ readingBId })).rejects.toThrow(
        'are not two different saved readings',
      );
    },
  );
});

describe('listComparisonPage', () => {
  it('lists the newest comparison first', async () => {
    await insertComparison({ note: 'second' }, { timestamp: '2027-01-08T00:00:00.000Z' });
    await insertComparison({ note: 'third' }, { timestamp: '2027-01-09T00:00:00.000Z' });
    await insertComparison({ note: 'first' }, { timestamp: '2027-01-07T00:00:00.000Z' });

    const { items } = await listComparisonPage(executor, null);

    expect(items.map(({ note }) => note)).toEqual(['third', 'second', 'first']);
  });

  it('returns each of 25 comparisons with the same createdAt once across two pages', async () => {
    const comparisonIds = [];
    for (let index = 0; index < 25; index += 1) comparisonIds.push(await insertComparison());

    const firstPage = await listComparisonPage(executor, null);
    const secondPage = await listComparisonPage(executor, firstPage.nextCursor);

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds).toEqual(comparisonIds.sort().reverse());
  });

  it('seeks to the cursor in an index, without sorting', async () => {
    const getAllAsync = jest.spyOn(executor, 'getAllAsync');
    await listComparisonPage(executor, { createdAt: '2027-01-09T00:00:00.000Z', id: 'a' });
    const [sql, parameters] = getAllAsync.mock.calls[0];

    expect(await executor.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
      {
        detail: expect.stringMatching(/^SEARCH comparisons USING INDEX comparisons_by_created_at/),
      },
    ]);
  });
});

describe('saveComparisonNote', () => {
  it('changes the note of that comparison only', async () => {
    const id = await insertComparison({}, { timestamp: '2027-01-10T00:00:00.000Z' });
    await insertComparison({ note: 'other' });

    await saveComparisonNote(executor, { id, note: 'edited' });

    const { items } = await listComparisonPage(executor, null);
    expect(items.map(({ note }) => note)).toEqual(['edited', 'other']);
  });
});

describe('deleteComparison', () => {
  it('deletes the comparison', async () => {
    const comparisonId = await insertComparison();

    await deleteComparison(executor, comparisonId);

    expect(await findComparison(executor, comparisonId)).toBeNull();
  });

  it('deletes its event', async () => {
    const comparisonId = await insertComparison();

    await deleteComparison(executor, comparisonId);

    expect(await executor.getAllAsync(SELECT_COMPARE_EVENTS, [])).toEqual([]);
  });

  it('keeps both readings', async () => {
    await deleteComparison(executor, await insertComparison());

    expect(await countSavedReadings(executor)).toBe(2);
  });
});
