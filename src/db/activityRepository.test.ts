import { buildWriteContext } from '@tests/support/builders';
import { openTestExecutor } from '@tests/support/testDatabase';

import { recordActivity } from './activityRepository';

const EDIT_ACTIVITY = { type: 'journal_edit', refId: 'reading-1' };
const FIRST_STEP_ACTIVITY = { type: 'practice', refId: 'rune-study', stepIndex: 0 };

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

function listEventRows() {
  return executor.getAllAsync(
    'SELECT local_date, type, ref_id, step_index FROM activity_events',
    [],
  );
}

describe('recordActivity', () => {
  it('stores the event on the date of the write', async () => {
    await recordActivity(
      executor,
      FIRST_STEP_ACTIVITY,
      buildWriteContext({ localDate: '2027-01-05' }),
    );

    expect(await listEventRows()).toEqual([
      { local_date: '2027-01-05', type: 'practice', ref_id: 'rune-study', step_index: 0 },
    ]);
  });

  it.each([
    ['an edit', EDIT_ACTIVITY],
    ['a practice step', FIRST_STEP_ACTIVITY],
  ])('stores %s once a day', async (_description, activity) => {
    await recordActivity(executor, activity, buildWriteContext());
    await recordActivity(executor, activity, buildWriteContext());

    expect(await listEventRows()).toHaveLength(1);
  });

  it('stores the same edit again on another day', async () => {
    await recordActivity(executor, EDIT_ACTIVITY, buildWriteContext({ localDate: '2027-01-05' }));
    await recordActivity(executor, EDIT_ACTIVITY, buildWriteContext({ localDate: '2027-01-06' }));

    expect(await listEventRows()).toHaveLength(2);
  });

  it('stores each step of a practice separately', async () => {
    await recordActivity(executor, FIRST_STEP_ACTIVITY, buildWriteContext());
    await recordActivity(executor, { ...FIRST_STEP_ACTIVITY, stepIndex: 1 }, buildWriteContext());

    expect(await listEventRows()).toHaveLength(2);
  });
});
