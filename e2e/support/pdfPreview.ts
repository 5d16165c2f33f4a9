import type { Page } from '@playwright/test';

import type { PreviewApp } from './previewApp';

/** Presses the share button `buttonName`, and resolves to the tab that shows the document. */
export async function openPdfPreview(app: PreviewApp, buttonName: string): Promise<Page> {
  const [previewPage] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.pressButton(buttonName),
  ]);
  await previewPage.waitForLoadState();
  await previewPage.evaluate(() => document.fonts.ready);
  return previewPage;
}
