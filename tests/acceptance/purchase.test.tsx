import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { FREE_BILLING_STATUS } from '@tests/support/builders';
import { FREE_STATUS_TEXT, openPlans, openPlansFromLockedSpread } from '@tests/support/plansFlow';
import { advanceTime, getButton, pressButton, pressControl } from '@tests/support/testApp';

describe('a purchase', () => {
  it.each([
    [/^Monthly/, 'monthly'],
    [/^Annual/, 'annual'],
    [/^Lifetime/, 'lifetime'],
  ])('of %s is cached', async (planLabel, plan) => {
    const device = await openPlansFromLockedSpread();
    await pressControl('radio', planLabel);

    await pressButton('Continue');

    expect(await getAppState(device.executor, 'entitlement')).toMatchObject({
      premium: true,
      plan,
    });
  });

  it.each([/^Monthly/, /^Annual/, /^Lifetime/])(
    'of %s returns to the locked spread',
    async (planLabel) => {
      await openPlansFromLockedSpread();
      await pressControl('radio', planLabel);

      await pressButton('Continue');

      expect(screen).toHavePathname('/cast');
    },
  );

  it('is requested once by a double tap', async () => {
    const device = await openPlans();
    const purchase = jest.spyOn(device.services.billingService, 'purchase');

    act(() => {
      fireEvent.press(getButton('Continue'));
      fireEvent.press(getButton('Continue'));
    });
    await advanceTime();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ['billingRefusal', 'The purchase did not go through'],
    ['billingOffline', 'The store did not answer'],
  ] as const)('with %s', (switchName, expectedTitle) => {
    beforeEach(async () => {
      const device = await openPlans();
      device.switches.add(switchName);
      await pressButton('Continue');
    });

    it('shows a message', () => {
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    });

    it('leaves the status unchanged', () => {
      expect(screen.getByText(FREE_STATUS_TEXT)).toBeOnTheScreen();
    });
  });

  it('shows no error when it is cancelled', async () => {
    await openPlans('billingCancellation');

    await pressButton('Continue');

    expect(screen.queryByText(/did not|could not/)).toBeNull();
    expect(getButton('Continue')).toBeEnabled();
  });

  it('says so when it awaits approval', async () => {
    const device = await openPlans();
    jest.spyOn(device.services.billingService, 'purchase').mockResolvedValue(FREE_BILLING_STATUS);

    await pressButton('Continue');

    expect(screen.getByText('The purchase is not confirmed yet')).toBeOnTheScreen();
  });

  it('unlocks Premium even when the cache cannot be written', async () => {
    const device = await openPlansFromLockedSpread();
    device.switches.add('writeFailure');

    await pressButton('Continue');

    expect(getButton(/^The cross/)).not.toHaveAccessibleName(/needs Premium/);
  });
});

describe('Restore purchases', () => {
  it('unlocks a plan that was bought on another device', async () => {
    const device = await openPlansFromLockedSpread();
    await device.services.billingService.purchase('annual');

    await pressButton('Restore purchases');

    expect(getButton(/^The cross/)).not.toHaveAccessibleName(/needs Premium/);
  });

  it('says when the account has no plan', async () => {
    await openPlans();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when the store refuses', async () => {
    await openPlans('billingRefusal');

    await pressButton('Restore purchases');

    expect(screen.getByText('Your purchases could not be restored')).toBeOnTheScreen();
  });
});
