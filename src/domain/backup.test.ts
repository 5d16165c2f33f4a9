import { buildBackup, buildComparison } from '@tests/support/backupBuilders';
import { buildFollowUp, buildReading } from '@tests/support/builders';

import { countJournalRecords } from './backup';

describe('countJournalRecords', () => {
  it('counts each collection', () => {
    const backup = buildBackup({
      readings: [buildReading({ id: 'reading-1' }), buildReading({ id: 'reading-2' })],
      followUps: Array.from({ length: 3 }, () => buildFollowUp('reading-1')),
      comparisons: [buildComparison()],
    });

    expect(countJournalRecords(backup)).toEqual({
      readingCount: 2,
      followUpCount: 3,
      comparisonCount: 1,
      reviewItemCount: 0,
    });
  });

  it('does not count the draft', () => {
    const backup = buildBackup({ readings: [buildReading({ status: 'in_progress' })] });

    expect(countJournalRecords(backup).readingCount).toBe(0);
  });
});
