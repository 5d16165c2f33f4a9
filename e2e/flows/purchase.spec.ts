import { selectSpread } from '../support/castFlow';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.open('/cast', { journal: 0 });
  await selectSpread(app, 'cross');
  await app.selectOption('Monthly');
  await app.pressButton('Continue');
  await app.expectText('Welcome to Premium.');
});

test('a purchase survives a reload in the cache, while the store is offline', async ({ app }) => {
  await app.open('/cast', { journal: null, switches: ['billingOffline'] });

  await selectSpread(app, 'cross');

  await expect(app.getControl('heading', 'What is on your mind?')).toBeVisible();
});

test('a purchase survives a reload in the store account', async ({ app }) => {
  await app.open('/plans', { journal: null });

  await app.pressButton('Restore purchases');

  await app.expectText('Premium is restored.');
});
