import { readFile } from 'node:fs/promises';

import type { TFunction } from 'i18next';

import type { PreviewApp } from './previewApp';

/** Shares a backup from the Backup screen, and resolves to the downloaded bytes. */
export async function shareBackup(app: PreviewApp, t: TFunction): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(t('backup.export.share.title'));
  return readFile(await (await download).path());
}

/** Picks a file with the content `buffer` on the Backup screen. */
export async function pickBackupFile(app: PreviewApp, t: TFunction, buffer: Buffer) {
  const fileChooserEvent = app.page.waitForEvent('filechooser');
  await app.pressButton(t('backup.import.pick.title'));
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'kylver-backup-2027-01-09.json',
    mimeType: 'application/json',
    buffer,
  });
}
