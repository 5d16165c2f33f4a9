import { selectSpread } from '../support/castFlow';
import { test } from '../support/fixtures';

test('Plans @main', async ({ app, t, capture }) => {
  await app.open('/plans');
  await app.expectText('€19.99');
  await capture('plans');

  await app.turnOnSwitch('billingRefusal');
  await app.pressButton(t('common.continue'));
  await capture('plans-refused');
});

test('Plans opened by a locked spread', async ({ app, t, capture }) => {
  await app.open('/cast');
  await selectSpread(app, 'transition');
  await capture('plans-locked-spread');

  await app.pressButton(t('premium.restore'));
  await capture('plans-nothing-to-restore');

  await app.turnOnSwitch('billingSlow');
  await app.pressButton(t('common.continue'));
  await capture('plans-purchasing');
});

test('Plans with an unreachable, empty or slow store', async ({ app, t, capture }) => {
  await app.open('/plans', { switches: ['billingOffline', 'billingNoPlans'] });
  await capture('plans-unreachable');

  await app.turnOffSwitch('billingOffline');
  await app.pressButton(t('common.retry'));
  await capture('plans-empty');

  await app.turnOffSwitch('billingNoPlans');
  await app.turnOnSwitch('billingSlow');
  await app.turnOnSwitch('billingExpiry');
  await app.pressButton(t('common.retry'));
  await capture('plans-loading');

  await app.expectText('€19.99');
  await capture('plans-expired');
});

test('Plans with Premium', async ({ app, t, capture }) => {
  await app.open('/plans');
  await app.selectOption(t('premium.plans.monthly.name'));
  await app.pressButton(t('common.continue'));
  await app.expectText(t('premium.purchased'));
  await app.open('/plans', { journal: null });
  await capture('plans-active');

  await app.open('/plans', {
    journal: null,
    now: '2027-02-10T08:00:00Z',
    switches: ['billingOffline'],
  });
  await capture('plans-grace-period');

  await app.turnOffSwitch('billingOffline');
  await app.turnOnSwitch('billingLifetime');
  await app.pressButton(t('common.retry'));
  await capture('plans-lifetime');
});
