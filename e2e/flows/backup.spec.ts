import { pickBackupFile, shareBackup } from '../support/backupFlow';
import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/previewApp';

const SAMPLE_QUESTION = 'What am I overlooking as I change teams?';

/** Parses a backup without `exportedAt`, which differs between two exports of one journal. */
function parseJournal(bytes: Buffer) {
  return { ...JSON.parse(bytes.toString()), exportedAt: undefined };
}

test('an export restores the whole journal on a new installation', async ({ app, browser, t }) => {
  const previousContext = await browser.newContext();
  const previousApp = new PreviewApp(await previousContext.newPage(), 'en');
  await previousApp.open('/backup');
  const exportedBytes = await shareBackup(previousApp, t);
  await previousContext.close();

  await app.open('/', { journal: null });
  await app.pressButton(t('startup.welcome.begin'));
  await app.selectTab(t('startup.tabs.more'));
  await app.pressButton(t('backup.title'));
  await pickBackupFile(app, t, exportedBytes);
  await app.pressButton(t('backup.import.confirmation.confirm'));
  await app.pressButton(t('backup.import.imported.action'));
  await app.expectText(SAMPLE_QUESTION);

  await app.open('/backup', { journal: null });
  expect(parseJournal(await shareBackup(app, t))).toEqual(parseJournal(exportedBytes));
});

test('a truncated backup is rejected and changes nothing', async ({ app, t }) => {
  await app.open('/backup');
  const exportedBytes = await shareBackup(app, t);

  await pickBackupFile(app, t, exportedBytes.subarray(0, 1000));
  await app.expectText(t('backup.errors.titles.malformedJson'));
  await app.pressButton(t('common.cancel'));

  expect(parseJournal(await shareBackup(app, t))).toEqual(parseJournal(exportedBytes));
});
