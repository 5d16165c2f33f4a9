import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { SIMULATED_LATENCY_MS, type DevSwitchName } from '@dev/devSwitches';
import { advanceTime, launchApp, pressButton, pressControl } from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

const FREE_STATUS_TEXT = 'You are on the free plan';

async function openPlans(...switchNames: DevSwitchName[]) {
  const device = await createTestDevice();
  switchNames.forEach((switchName) => device.switches.add(switchName));
  await launchApp(device, '/plans');
  return device;
}

async function openPlansFromLockedSpread() {
  const device = await createTestDevice();
  await launchApp(device, '/cast');
  await pressButton(/^The cross/);
  return device;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function listPlanLabels() {
  return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
}

describe('the plans', () => {
  it('show the price strings of the store', async () => {
    await openPlans();

    expect(listPlanLabels()).toEqual([
      'Annual, €19.99, Renews every year',
      'Monthly, €2.99, Renews every month',
      'Lifetime, €49.99, Pay once',
    ]);
  });

  it('leave out a plan that the store does not sell', async () => {
    const device = await createTestDevice();
    jest
      .spyOn(device.services.billingService, 'getPlans')
      .mockResolvedValue([{ id: 'monthly', price: '3,99 $ CA' }]);

    await launchApp(device, '/plans');

    expect(listPlanLabels()).toEqual(['Monthly, 3,99 $ CA, Renews every month']);
  });

  it('state the renewal terms of the selected plan', async () => {
    await openPlans();

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText(/^€2.99 a month, renewed automatically/)).toBeOnTheScreen();
  });

  it('do not sell a subscriber their current plan', async () => {
    await launchApp(await createTestDevice({ hasPremium: true }), '/plans');

    expect(screen.getByRole('radio', { name: 'Monthly, €2.99, Your current plan' })).toBeDisabled();
    expect(getButton('Continue')).toBeDisabled();
  });

  it.each(['single', 'unknown'])('do not call spreadId "%s" a Premium spread', async (spreadId) => {
    await launchApp(await createTestDevice(), `/plans?spreadId=${spreadId}`);

    expect(screen.getByText(FREE_STATUS_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/is a Premium spread/)).toBeNull();
  });
});

describe('the status', () => {
  it('gives the local date on which a subscription ends', async () => {
    const device = await createTestDevice({ hasPremium: true, time: '2027-01-09T23:30:00Z' });

    await launchApp(device, '/plans');

    expect(screen.getByText('Premium until February 9')).toBeOnTheScreen();
  });

  it('gives the end of the grace period while a renewal is unconfirmed', async () => {
    const device = await createTestDevice({ hasPremium: true });
    device.switches.add('billingOffline');
    device.clock.time = '2027-02-10T08:00:00Z';

    await launchApp(device, '/plans');

    expect(screen.getByText('Premium until February 15')).toBeOnTheScreen();
    expect(screen.getByText('Your renewal is not confirmed yet')).toBeOnTheScreen();
  });

  it('gives the date on which a subscription expired', async () => {
    await openPlans('billingExpiry');

    expect(screen.getByText('Premium expired on December 30, 2026')).toBeOnTheScreen();
  });

  it('replaces the plans for the owner of the lifetime plan', async () => {
    await openPlans('billingLifetime');

    expect(screen.getByText('Premium for life')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });
});

describe('a slow store', () => {
  it('shows a spinner and disables the buttons while the plans load', async () => {
    await openPlans('billingSlow');

    expect(screen.getByRole('progressbar', { name: 'Contacting the store…' })).toBeOnTheScreen();
    expect(getButton('Continue')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  it('shows a spinner and disables the controls during a purchase', async () => {
    const device = await openPlans();
    device.switches.add('billingSlow');

    await pressButton('Continue');

    expect(getButton('Continue')).toBeBusy();
    expect(getButton('Continue')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
  });

  it('does not close another screen when a purchase completes after Plans was closed', async () => {
    const device = await openPlansFromLockedSpread();
    device.switches.add('billingSlow');
    await pressButton('Continue');
    await pressButton('Close');
    await pressButton(/^Single stone/);

    await advanceTime(SIMULATED_LATENCY_MS);

    expect(screen.getByRole('alert', { name: 'Welcome to Premium.' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/casting');
  });

  it('reports a refusal that arrives after Plans was closed', async () => {
    const device = await openPlansFromLockedSpread();
    device.switches.add('billingSlow').add('billingRefusal');
    await pressButton('Continue');
    await pressButton('Close');

    await advanceTime(SIMULATED_LATENCY_MS);

    expect(
      screen.getByRole('alert', { name: 'The purchase did not go through' }),
    ).toBeOnTheScreen();
  });
});

describe.each([
  ['billingOffline', 'The store cannot be reached'],
  ['billingNoPlans', 'No plans are on offer right now'],
] as const)('a store with %s', (switchName, expectedTitle) => {
  it('shows the cached status and says why there are no plans', async () => {
    const device = await createTestDevice({ hasPremium: true });
    device.switches.add(switchName);

    await launchApp(device, '/plans');

    expect(screen.getByText('Premium until February 8')).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('loads the plans on Retry', async () => {
    const device = await openPlans(switchName);
    device.switches.delete(switchName);

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});

describe('a purchase', () => {
  it.each([
    [/^Monthly/, 'monthly'],
    [/^Annual/, 'annual'],
    [/^Lifetime/, 'lifetime'],
  ])('of %s is cached and returns to the lock', async (planLabel, plan) => {
    const device = await openPlansFromLockedSpread();
    await pressControl('radio', planLabel);

    await pressButton('Continue');

    expect(await getAppState(device.executor, 'entitlement')).toMatchObject({
      premium: true,
      plan,
    });
    expect(screen).toHavePathname('/cast');
  });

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

  it.each([
    ['billingRefusal', 'The purchase did not go through'],
    ['billingOffline', 'The store did not answer'],
  ] as const)('with %s shows a message and changes nothing', async (switchName, expectedTitle) => {
    const device = await openPlans();
    device.switches.add(switchName);

    await pressButton('Continue');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(FREE_STATUS_TEXT)).toBeOnTheScreen();
  });

  it('shows no error when it is cancelled', async () => {
    await openPlans('billingCancellation');

    await pressButton('Continue');

    expect(screen.queryByText(/did not|could not/)).toBeNull();
    expect(getButton('Continue')).toBeEnabled();
  });

  it('says so when it awaits approval', async () => {
    const device = await openPlans();
    jest
      .spyOn(device.services.billingService, 'purchase')
      .mockResolvedValue({ premium: false, plan: null, expiresAt: null });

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
