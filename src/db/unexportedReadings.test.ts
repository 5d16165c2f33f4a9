import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { hasReachedUnexportedThreshold } from './unexportedReadings';

const CREATED_AT = '2027-01-09T08:00:00.000Z';

async function openWithReadings(readingCount) {
  const executor = await openTestExecutor();
  for (let index = 0; index < readingCount; index += 1) {
    await insertReading(executor, { createdAt: CREATED_AT });
  }
  return executor;
}

describe('hasReachedUnexportedThreshold', () => {
  it.each([
    [4, false],
    [5, true],
    [6, true],
  ])('with %i readings and no export, resolves to %s', async (readingCount, expected) => {
    const executor = await openWithReadings(readingCount);

    expect(await hasReachedUnexportedThreshold(executor, null)).toBe(expected);
  });

  it('excludes the draft', async () => {
    const executor = await openWithReadings(4);
    await insertReading(executor, { status: 'in_progress' });

    expect(await hasReachedUnexportedThreshold(executor, null)).toBe(false);
  });

  it('excludes readings that are not newer than lastExportedAt', async () => {
    const executor = await openWithReadings(5);

    expect(await hasReachedUnexportedThreshold(executor, CREATED_AT)).toBe(false);
  });

  it('searches the created_at index', async () => {
    const executor = await openTestExecutor();
    const getFirstAsync = jest.spyOn(executor, 'getFirstAsync');

    await hasReachedUnexportedThreshold(executor, CREATED_AT);

    const [sql, parameters] = getFirstAsync.mock.calls[0];
    expect(await executor.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toContainEqual(
      expect.objectContaining({
        detail: 'SEARCH readings USING INDEX readings_by_created_at (created_at>?)',
      }),
    );
  });
});
