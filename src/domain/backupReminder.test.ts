import { isBackupReminderSuppressed } from './backupReminder';
import { DEFAULT_INSTALLATION_STATE } from './settings';

describe('isBackupReminderSuppressed', () => {
  it('returns false without an export or a dismissal', () => {
    expect(isBackupReminderSuppressed(DEFAULT_INSTALLATION_STATE, new Date('2027-01-09'))).toBe(
      false,
    );
  });

  describe.each(['lastExportedAt', 'backupReminderDismissedAt'])('after %s', (propertyName) => {
    const installation = {
      ...DEFAULT_INSTALLATION_STATE,
      [propertyName]: '2027-01-01T00:00:00.000Z',
    };

    it('returns true at exactly 30 days', () => {
      expect(isBackupReminderSuppressed(installation, new Date('2027-01-31T00:00:00.000Z'))).toBe(
        true,
      );
    });

    it('returns false beyond 30 days', () => {
      expect(isBackupReminderSuppressed(installation, new Date('2027-01-31T00:00:00.001Z'))).toBe(
        false,
      );
    });
  });
});
