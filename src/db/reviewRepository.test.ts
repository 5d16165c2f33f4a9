import { buildWriteContext } from '@tests/support/builders';
import {
  insertReviewItems,
  listActivityEvents,
  listReviewSessions,
} from '@tests/support/learningRecords';
import { openTestExecutor } from '@tests/support/testDatabase';

import {
  addReviewItems,
  listReviewItems,
  saveReviewAnswer,
  saveReviewSession,
  setReviewFacets,
} from './reviewRepository';

const context = buildWriteContext();
let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

describe('addReviewItems', () => {
  it('makes a new item due on the day that it is added', async () => {
    await addReviewItems(executor, { runeIds: ['isa'], facets: ['theme'] }, context);

    expect(await listReviewItems(executor)).toEqual([
      {
        runeId: 'isa',
        facet: 'theme',
        addedAt: '2027-01-09T08:41:00.000Z',
        lastResult: null,
        lastReviewedAt: null,
        intervalDays: 0,
        dueDate: '2027-01-09',
      },
    ]);
  });

  it('keeps the schedule of an item that is already listed', async () => {
    await insertReviewItems(executor, [{ runeId: 'fehu', intervalDays: 14 }]);

    await addReviewItems(executor, { runeIds: ['fehu', 'uruz'], facets: ['name'] }, context);

    expect(await listReviewItems(executor)).toMatchObject([
      { runeId: 'fehu', intervalDays: 14 },
      { runeId: 'uruz', intervalDays: 0 },
    ]);
  });
});

describe('setReviewFacets', () => {
  it('removes one facet without resetting the other', async () => {
    await insertReviewItems(executor, [{ facet: 'name' }, { facet: 'theme', intervalDays: 7 }]);

    await setReviewFacets(executor, { runeId: 'fehu', facets: ['theme'] }, context);

    expect(await listReviewItems(executor)).toMatchObject([{ facet: 'theme', intervalDays: 7 }]);
  });

  it('removes only the given rune for empty facets', async () => {
    await insertReviewItems(executor, [{ runeId: 'fehu' }, { runeId: 'uruz' }]);

    await setReviewFacets(executor, { runeId: 'fehu', facets: [] }, context);

    expect(await listReviewItems(executor)).toMatchObject([{ runeId: 'uruz' }]);
  });
});

describe('saveReviewAnswer', () => {
  const answer = { runeId: 'fehu', facet: 'name', result: 'knew' };

  it('reschedules only the answered facet', async () => {
    await insertReviewItems(executor, [{ facet: 'name' }, { facet: 'theme' }]);

    await saveReviewAnswer(executor, answer, context);

    expect(await listReviewItems(executor)).toMatchObject([
      { facet: 'name', dueDate: '2027-01-10' },
      { facet: 'theme', dueDate: '2027-01-09' },
    ]);
  });

  it('does not restore a removed item', async () => {
    await saveReviewAnswer(executor, answer, context);

    expect(await listReviewItems(executor)).toEqual([]);
  });
});

describe('saveReviewSession, called before and after midnight', () => {
  beforeEach(async () => {
    const nextDayContext = buildWriteContext({ localDate: '2027-01-10' });
    await saveReviewSession(executor, { id: 'session-1', knownCount: 0, totalCount: 1 }, context);
    await saveReviewSession(
      executor,
      { id: 'session-1', knownCount: 1, totalCount: 2 },
      nextDayContext,
    );
  });

  it('keeps the latest counts', async () => {
    expect(await listReviewSessions(executor)).toEqual([
      { id: 'session-1', knownCount: 1, totalCount: 2 },
    ]);
  });

  it('records one event, on the day of the first answer', async () => {
    expect(await listActivityEvents(executor)).toMatchObject([
      { type: 'review', refId: 'session-1', localDate: '2027-01-09' },
    ]);
  });
});
