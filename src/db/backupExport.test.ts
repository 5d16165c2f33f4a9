import { SAMPLE_JOURNAL } from '@tests/support/backupFixtures';
import { parseValidBackupWith } from '@tests/support/backupParsing';
import { buildStones, TEST_LOCAL_DATE, TEST_TIMESTAMP } from '@tests/support/builders';
import { insertFollowUp, insertReading, openTestExecutor } from '@tests/support/testDatabase';

import { updateAppState } from './appStateRepository';
import { countStoredRecords, readBackup } from './backupExport';
import { replaceJournalData } from './backupImport';
import { incrementDigitalDrawCount } from './drawCounterRepository';
import { deleteReading } from './readingRepository';

let executor;

beforeEach(async () => {
  executor = await openTestExecutor();
});

function insertSampleJournal() {
  return replaceJournalData(executor, SAMPLE_JOURNAL, TEST_LOCAL_DATE);
}

describe('readBackup', () => {
  it('has every key for an empty journal', async () => {
    expect(await readBackup(executor, TEST_TIMESTAMP)).toEqual({
      version: 1,
      exportedAt: '2027-01-09T08:41:00.000Z',
      settings: {
        language: 'system',
        theme: 'system',
        reminderOn: false,
        reminderTime: '08:00',
        reversalsEnabled: true,
        hapticsEnabled: true,
      },
      readings: [],
      followUps: [],
      reviewItems: [],
      practiceProgress: [],
      comparisons: [],
      activity: [],
      dailyRunes: [],
      runeNotes: [],
      reviewSessions: [],
    });
  });

  it('excludes the entitlement, the installation state and the draw counters', async () => {
    const expectedBackup = await readBackup(executor, TEST_TIMESTAMP);

    await updateAppState(executor, 'entitlement', { premium: true });
    await updateAppState(executor, 'installation', { welcomeCompleted: true });
    await incrementDigitalDrawCount(executor, TEST_LOCAL_DATE);

    expect(await readBackup(executor, TEST_TIMESTAMP)).toEqual(expectedBackup);
  });

  it('includes what the repositories wrote for a reading', async () => {
    const reading = await insertReading(executor, { reflection: 'Listen.', tags: ['work', 'Été'] });
    const followUp = await insertFollowUp(executor, reading.id);

    expect(await readBackup(executor, TEST_TIMESTAMP)).toMatchObject({
      readings: [reading],
      followUps: [followUp],
      activity: [{ type: 'cast' }, { type: 'journal_edit' }],
    });
  });

  it('includes the draft', async () => {
    const draft = await insertReading(executor, {
      status: 'in_progress',
      stones: buildStones('isa'),
    });

    expect((await readBackup(executor, TEST_TIMESTAMP)).readings).toEqual([draft]);
  });

  it('passes validation after the deletion of a compared reading', async () => {
    await insertSampleJournal();
    await deleteReading(executor, 'sample-4');

    const backup = await readBackup(executor, TEST_TIMESTAMP);

    expect(parseValidBackupWith(backup)).toEqual(backup);
  });
});

describe('countStoredRecords', () => {
  it('counts each collection, without the draft', async () => {
    await insertSampleJournal();
    await insertReading(executor, { status: 'in_progress' });

    expect(await countStoredRecords(executor)).toEqual({
      readingCount: 24,
      followUpCount: 13,
      comparisonCount: 2,
      reviewItemCount: 10,
    });
  });
});
