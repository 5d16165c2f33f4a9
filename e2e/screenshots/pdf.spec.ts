import { SPREAD_IDS } from '@/domain/spread';
import { SAMPLE_READINGS } from '@dev/sampleData/sampleContent';

import { expect, test } from '../support/fixtures';
import { openPdfPreview } from '../support/pdfPreview';
import type { PreviewApp } from '../support/previewApp';

/** Prints the document that `buttonName` shares into the directory of the screenshots. */
async function printDocument(app: PreviewApp, buttonName: string, fileName: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  const previewPage = await openPdfPreview(app, buttonName);
  await previewPage.pdf({ path: `screenshots/${variant}/${fileName}`, preferCSSPageSize: true });
  await previewPage.close();
}

test('PDF of the journal', async ({ app, t }) => {
  await app.open('/journal');
  await printDocument(app, t('pdf.shareJournal'), 'journal.pdf');
  await app.pressButton(t('journal.filters.runeId.name'));
  await app.selectOption('Ansuz');
  await app.pressButton(t('journal.filters.dateRange.name'));
  await app.pressButton('2026');
  await printDocument(app, t('pdf.shareJournal'), 'journal-filtered.pdf');
});

for (const spreadId of SPREAD_IDS) {
  test(`PDF of a reading with the spread ${spreadId}`, async ({ app, t }) => {
    const reading = SAMPLE_READINGS.find((sample) => sample.spreadId === spreadId);
    await app.open(`/readings/${reading.id}`);
    await printDocument(app, t('pdf.shareReading'), `reading-${spreadId}.pdf`);
  });
}

test('Sharing a reading after a failure and while busy', async ({ app, t, capture }) => {
  await app.open('/readings/sample-1');
  await capture('pdf-button');
  await app.turnOnSwitch('readFailure');
  await app.pressButton(t('pdf.shareReading'));
  await app.expectText(t('pdf.failed'));
  await capture('pdf-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await expect(app.getControl('button', t('pdf.shareReading'))).toBeDisabled();
  await capture('pdf-busy');
});

test('Sharing too many readings or none @main', async ({ app, t, capture }) => {
  await app.open('/journal', { journal: 101 });
  await app.pressButton(t('pdf.shareJournal'));
  await app.expectText(t('pdf.tooManyReadings.title'));
  await capture('pdf-too-many-readings');
  await app.pressButton(t('common.close'));
  await app.enterText(t('journal.search'), 'zzz');
  await app.pressButton(t('pdf.shareJournal'));
  await app.expectText(t('pdf.noReadings'));
  await capture('pdf-no-readings');
});
