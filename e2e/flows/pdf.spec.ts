import { expect, test } from '../support/fixtures';
import { openPdfPreview } from '../support/pdfPreview';
import type { PreviewApp } from '../support/previewApp';

/** Types `reflection`, shares the reading at once, and resolves to the printed reflection. */
async function printReflection(app: PreviewApp, reflection: string) {
  await app.open('/readings/sample-1');
  await app.enterText('Your reflection', reflection);
  const previewPage = await openPdfPreview(app, 'Share this reading as a PDF');
  return previewPage.locator('.row', { hasText: 'My reflection' }).locator('.row-content');
}

test('a reflection with markup prints as typed', async ({ app }) => {
  const element = await printReflection(app, '<script>document.write(1)</script> &amp; <b>x</b>');

  expect(await element.innerText()).toBe('<script>document.write(1)</script> &amp; <b>x</b>');
});

test('a reflection keeps its line breaks and indentation', async ({ app }) => {
  const element = await printReflection(app, 'First line\n\n  Third line');

  expect(await element.innerText()).toBe('First line\n\n  Third line');
});

test('a word that is longer than a line wraps', async ({ app }) => {
  const element = await printReflection(app, 'W'.repeat(300));

  expect(await element.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
});
