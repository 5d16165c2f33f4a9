import { test } from '../support/fixtures';

test('first launch @main', async ({ app, t, capture }) => {
  await app.open('/', { journal: null });
  await capture('welcome');
  await app.pressButton(t('startup.welcome.begin'));
  await app.expectText(t('today.openRune'));
  await capture('today-new-user');
});

test('Today with a journal @main', async ({ app, capture }) => {
  await app.open('/', { seed: 3 });
  await capture('today');
  await capture('today-full', { isFullHeight: true });
});

test('Today while it loads and after a failure', async ({ app, t, capture }) => {
  await app.open('/', { switches: ['writeFailure'] });
  await capture('today-error');
  await app.turnOnSwitch('slowReads');
  await app.pressButton(t('common.retry'));
  await capture('today-loading', { isLoading: true });
});

test('database failure', async ({ app, capture }) => {
  await app.open('/', { switches: ['openFailure'] });
  await capture('startup-database-failure');
});

test('unknown route', async ({ app, capture }) => {
  await app.open('/nowhere', { journal: 0 });
  await capture('not-found');
});
