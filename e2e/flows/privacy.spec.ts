import type { Request } from '@playwright/test';
import type { TFunction } from 'i18next';

import { shareBackup } from '../support/backupFlow';
import { drawStones, selectSpread } from '../support/castFlow';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/previewApp';

const QUESTION = 'Should I move to Visby?';

/** The page, its bundles, its fonts and icon, and SQLite's WebAssembly module. */
const APP_FILE_PATTERN = /^\/$|\.(bundle|ttf|png|ico|wasm)$/;

/** Uses every tab and exports a backup. Resolves to the text of that backup. */
async function visitEveryTab(app: PreviewApp, t: TFunction) {
  await app.pressButton(t('startup.welcome.begin'));
  await app.enterText(t('today.note.label'), 'A quiet morning');

  await app.selectTab(t('startup.tabs.library'));
  await app.pressButton('Fehu');
  await app.expectText(t('common.origins.historical'));
  await app.pressButton(t('common.back'));

  await app.selectTab(t('startup.tabs.cast'));
  await selectSpread(app, 'single');
  await app.enterText(t('cast.question.label'), QUESTION);
  await app.pressButton(t('common.continue'));
  await app.pressButton(t('cast.mode.digital.title'));
  await drawStones(app, t, [0]);
  await app.pressButton(t('cast.showResults'));
  await app.pressButton(t('cast.results.save'));
  await app.pressButton(t('common.back'));

  await app.selectTab(t('startup.tabs.journal'));
  await app.expectText(QUESTION);

  await app.selectTab(t('startup.tabs.more'));
  await app.pressButton(t('settings.more.plans'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('settings.title'));
  await app.getControl('switch', t('reminders.title')).click();
  await app.pressButton(t('common.back'));
  await app.pressButton(t('backup.title'));
  return (await shareBackup(app, t)).toString();
}

function isAppFileRequest(request: Request, appOrigin: string) {
  const { origin, pathname, searchParams } = new URL(request.url());
  // Metro serves an asset at /assets, with its path in the query.
  const filePath = searchParams.get('unstable_path') ?? pathname;
  return request.method() === 'GET' && origin === appOrigin && APP_FILE_PATTERN.test(filePath);
}

test('a whole visit requests nothing but the app’s own files', async ({
  app,
  context,
  baseURL,
  t,
}) => {
  const requests: Request[] = [];
  context.on('request', (request) => requests.push(request));

  await app.open('/', { journal: null });
  await visitEveryTab(app, t);

  const otherRequests = requests.filter((request) => !isAppFileRequest(request, baseURL));
  expect(requests.length).toBeGreaterThan(0);
  expect(otherRequests.map((request) => request.url())).toEqual([]);
});

test('a whole visit works offline', async ({ app, context, t }) => {
  await app.open('/', { journal: null, switches: ['billingOffline'] });
  // Without an inline icon, Chromium itself requests /favicon.ico on each navigation.
  await app.page.evaluate(() =>
    document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">'),
  );

  await context.setOffline(true);

  expect(await visitEveryTab(app, t)).toContain(QUESTION);
});
