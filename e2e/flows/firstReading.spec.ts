import { drawStones, selectSpread } from '../support/castFlow';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open('/', { journal: null });
  await app.pressButton('See today’s rune');
  await app.pressButton('Start a cast');
  await selectSpread(app, 'three-stones');
  await app.enterText('Your question', 'What now?');
  await app.pressButton('Continue');
  await app.pressButton('Digital draw');
});

test('a new user finds their reading and reflection after a reload', async ({ app, page, t }) => {
  await drawStones(app, t, [0, 1, 2]);
  await app.pressButton('Read the stones');
  await app.pressButton('Save to journal');
  await app.enterText('Your reflection', 'Écouter d’abord 🌿');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.goto('/journal');
  await app.pressButton('What now?');

  await expect(page.getByLabel('Your reflection')).toHaveValue('Écouter d’abord 🌿');
});

test('an unfinished cast keeps its stone after a reload', async ({ app, page, t }) => {
  await drawStones(app, t, [0]);
  const firstStone = app.getControl('img', 'Position 1');
  const stoneLabel = await firstStone.getAttribute('aria-label');

  await page.goto('/');
  await app.pressButton('Resume');

  await expect(firstStone).toHaveAccessibleName(stoneLabel);
});
