import { buildWriteContext, TEST_LOCAL_DATE } from '@tests/support/builders';
import {
  insertComparisonEvent,
  insertDailyRune,
  insertReviewEvent,
} from '@tests/support/historyRecords';
import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { recordActivity } from './activityRepository';
import { loadHistoryDay, loadHistoryMonth } from './historyRepository';

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

async function insertDraftWithEvent() {
  await insertReading(executor, { id: 'draft', status: 'in_progress' });
  await recordActivity(executor, { type: 'cast', refId: 'draft' }, buildWriteContext());
}

describe('loadHistoryMonth', () => {
  const BOUNDARY_DATES = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];

  it('counts the events of each day of the month', async () => {
    for (const localDate of BOUNDARY_DATES) await insertReading(executor, { localDate });
    await insertReading(executor, { localDate: '2027-01-31' });

    expect((await loadHistoryMonth(executor, '2027-01-15')).eventCounts).toEqual([
      { localDate: '2027-01-01', eventCount: 1 },
      { localDate: '2027-01-31', eventCount: 2 },
    ]);
  });

  it('lists the daily runes of the month', async () => {
    for (const localDate of BOUNDARY_DATES) await insertDailyRune(executor, localDate);

    const { dailyRunes } = await loadHistoryMonth(executor, '2027-01-15');

    expect(dailyRunes.map(({ localDate }) => localDate)).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('does not count an event of the draft', async () => {
    await insertDraftWithEvent();

    expect((await loadHistoryMonth(executor, TEST_LOCAL_DATE)).eventCounts).toEqual([]);
  });
});

describe('loadHistoryDay', () => {
  async function loadEvents() {
    return (await loadHistoryDay(executor, TEST_LOCAL_DATE)).events;
  }

  it('includes nothing from another day', async () => {
    await insertDailyRune(executor, '2027-01-08');
    await insertReading(executor, { localDate: '2027-01-08' });

    expect(await loadHistoryDay(executor, '2027-01-07')).toEqual({
      localDate: '2027-01-07',
      dailyRune: null,
      events: [],
    });
  });

  it('lists the events in the order in which they were recorded', async () => {
    await insertReviewEvent(executor);
    await insertReading(executor, { reflection: 'Ask first.' });
    await insertComparisonEvent(executor);

    const types = (await loadEvents()).map(({ type }) => type);

    expect(types).toEqual(['review', 'cast', 'journal_edit', 'compare']);
  });

  it('gives a cast its reading', async () => {
    const reading = await insertReading(executor);

    expect(await loadEvents()).toMatchObject([{ type: 'cast', reading }]);
  });

  it('gives a review its session', async () => {
    await insertReviewEvent(executor);

    expect(await loadEvents()).toMatchObject([{ session: { knownCount: 7, totalCount: 8 } }]);
  });

  it('keeps a review whose session is absent', async () => {
    await recordActivity(executor, { type: 'review', refId: 'absent' }, buildWriteContext());

    expect(await loadEvents()).toMatchObject([{ type: 'review', session: null }]);
  });

  it('gives a comparison its two readings in order', async () => {
    await insertComparisonEvent(executor);

    expect(await loadEvents()).toMatchObject([
      { comparisonId: 'comparison-1', readings: [{ id: 'spring' }, { id: 'autumn' }] },
    ]);
  });

  it('omits an event of the draft', async () => {
    await insertDraftWithEvent();

    expect(await loadEvents()).toEqual([]);
  });
});
