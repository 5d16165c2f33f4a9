import { test } from '../support/fixtures';

test('More and Settings @main', async ({ app, t, capture }) => {
  await app.open('/more');
  await capture('more');
  await capture('more-full', { isFullHeight: true });
  await app.pressButton(t('settings.title'));
  await app.getControl('switch', t('reminders.title')).click();
  await capture('settings', { isFullHeight: true });
  await app.pressButton(t('settings.erase.title'));
  await capture('settings-erase-dialog');
});

test('Settings after a denied permission and an erase', async ({ app, t, capture }) => {
  await app.open('/settings', { switches: ['notificationsDenied'] });
  await app.pressButton(t('settings.erase.title'));
  await app.pressButton(t('settings.erase.confirm'));
  await app.expectText(t('settings.erase.done'));
  await capture('settings-erased');
  await app.getControl('switch', t('reminders.title')).click();
  await capture('settings-permission-denied');
});

test('About and licences @main', async ({ app, t, capture }) => {
  await app.open('/about', { journal: 0 });
  await capture('about', { isFullHeight: true });
  await app.pressButton(t('settings.licences.title'));
  await capture('licences');
  await app.pressButton(`${t('settings.licences.readText')}, SIL`);
  await capture('licences-text');
});
