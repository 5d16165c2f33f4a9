import { TEST_TIMESTAMP } from '@tests/support/builders';
import { insertReading, insertReadings, openTestExecutor } from '@tests/support/testDatabase';

import { hasReachedUnexportedThreshold } from './unexportedReadings';

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

describe('hasReachedUnexportedThreshold', () => {
  it.each([
    [4, false],
    [5, true],
    [6, true],
  ])('with %i readings and no export, resolves to %s', async (readingCount, expected) => {
    await insertReadings(executor, readingCount);

    expect(await hasReachedUnexportedThreshold(executor, null)).toBe(expected);
  });

  it('excludes the draft', async () => {
    await insertReadings(executor, 4);
    await insertReading(executor, { status: 'in_progress' });

    expect(await hasReachedUnexportedThreshold(executor, null)).toBe(false);
  });

  it('excludes readings that are not newer than lastExportedAt', async () => {
    await insertReadings(executor, 5);

    expect(await hasReachedUnexportedThreshold(executor, TEST_TIMESTAMP)).toBe(false);
  });

  it('searches the created_at index', async () => {
    const getFirstAsync = jest.spyOn(executor, 'getFirstAsync');

    await hasReachedUnexportedThreshold(executor, TEST_TIMESTAMP);

    const [sql, parameters] = getFirstAsync.mock.calls[0];
    expect(await executor.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toContainEqual(
      expect.objectContaining({
        detail: 'SEARCH readings USING INDEX readings_by_created_at (created_at>?)',
      }),
    );
  });
});
