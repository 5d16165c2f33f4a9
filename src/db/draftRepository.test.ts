import { buildStones, buildWriteContext } from '@tests/support/builders';
import { insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { finalizeDraft } from './draftRepository';
import { findReading } from './readingRepository';

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

describe('saveDraft', () => {
  it('rejects a second in_progress reading', async () => {
    await insertReading(executor, { status: 'in_progress' });

    await expect(insertReading(executor, { status: 'in_progress' })).rejects.toThrow(
      'UNIQUE constraint failed: readings.status',
    );
  });

  it('rejects the same rune twice', async () => {
    const stones = buildStones('fehu', 'fehu');

    await expect(insertReading(executor, { status: 'in_progress', stones })).rejects.toThrow(
      'UNIQUE constraint failed: stones.rune_id',
    );
  });
});

describe('finalizeDraft', () => {
  it('dates the reading by the day on which it is saved', async () => {
    const { id } = await insertReading(executor, {
      status: 'in_progress',
      localDate: '2027-01-05',
    });

    await finalizeDraft(executor, id, buildWriteContext({ localDate: '2027-01-09' }));

    expect(await findReading(executor, id)).toMatchObject({ localDate: '2027-01-09' });
  });

  it('rejects a reading that is already saved', async () => {
    await insertReading(executor, { id: 'saved' });

    await expect(finalizeDraft(executor, 'saved', buildWriteContext())).rejects.toThrow(
      'readingId "saved" is not an in_progress reading',
    );
  });
});
