import { generateJournal } from '@dev/sampleData/generateJournal';
import { buildBackup } from '@tests/support/backupBuilders';

import { pickBackupFile, shareBackup } from '../support/backupFlow';
import { test } from '../support/fixtures';

const BACKUP = buildBackup(generateJournal({ readingCount: 148, seed: 1, today: '2027-01-09' }));

function toBuffer(backup: object) {
  return Buffer.from(JSON.stringify(backup));
}

test('export and import confirmation @main', async ({ app, t, capture }) => {
  await app.open('/');
  await app.getControl('button', t('common.notNow')).scrollIntoViewIfNeeded();
  await capture('backup-reminder');
  await app.pressButton(t('backup.reminder.action'));
  await capture('backup');
  await shareBackup(app, t);
  await capture('backup-shared');
  await app.pressButton(t('backup.export.confirmation.yes'));
  await capture('backup-exported');
  await pickBackupFile(app, t, toBuffer(BACKUP));
  await app.expectText(t('backup.import.confirmation.stored'));
  await capture('backup-import-confirmation');
});

test('import failures, progress and success', async ({ app, t, capture }) => {
  await app.open('/backup', { journal: 0 });
  const invalidReading = { ...BACKUP.readings[0], spreadId: 'unknown' };
  await pickBackupFile(
    app,
    t,
    toBuffer({ ...BACKUP, readings: [...BACKUP.readings, invalidReading] }),
  );
  await app.expectText(t('backup.errors.titles.invalidRecord'));
  await capture('backup-import-rejected');
  await app.pressButton(t('common.cancel'));

  await pickBackupFile(app, t, toBuffer(BACKUP));
  await app.turnOnSwitch('writeFailure');
  await app.pressButton(t('backup.import.confirmation.confirm'));
  await app.expectText(t('backup.errors.titles.writeFailed'));
  await capture('backup-import-write-failure');

  await app.turnOffSwitch('writeFailure');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await app.expectText(t('backup.import.percentage', { percentage: 100 }));
  await capture('backup-import-progress');
  await app.turnOffSwitch('slowReads');
  await app.expectText(t('backup.import.imported.title'));
  await capture('backup-import-done');
});

test('import validation', async ({ app, page, t, capture }) => {
  await app.open('/backup', { journal: 0 });
  // A read that never settles keeps the screen in its validating state.
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await pickBackupFile(app, t, toBuffer(BACKUP));
  await app.expectText(t('backup.import.validating.title'));
  await capture('backup-import-validating');
});

test('export with unsaved text, and counts that fail to load', async ({ app, t, capture }) => {
  await app.open('/');
  await app.expectText(t('backup.reminder.title'));
  await app.turnOnSwitch('writeFailure');
  await app.enterText(t('today.note.label'), 'Jera');
  await app.pressButton(t('backup.reminder.action'));
  await shareBackup(app, t);
  await capture('backup-unsaved-text');

  await app.turnOnSwitch('readFailure');
  await pickBackupFile(app, t, toBuffer(BACKUP));
  await app.expectText(t('common.loadFailed.title'));
  await capture('backup-import-counts-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('backup-import-counts-loading', { isLoading: true });
});
