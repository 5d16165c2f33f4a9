import { screen } from '@testing-library/react-native';

import { SIMULATED_LATENCY_MS } from '@dev/devSwitches';
import { FREE_STATUS_TEXT, openPlans, openPlansFromLockedSpread } from '@tests/support/plansFlow';
import {
  advanceTime,
  getButton,
  launchApp,
  launchOnNewDevice,
  pressButton,
  pressControl,
} from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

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
    await launchOnNewDevice('/plans', { hasPremium: true });

    expect(screen.getByRole('radio', { name: 'Monthly, €2.99, Your current plan' })).toBeDisabled();
    expect(getButton('Continue')).toBeDisabled();
  });

  it.each(['single', 'unknown'])('do not call spreadId "%s" a Premium spread', async (spreadId) => {
    await launchOnNewDevice(`/plans?spreadId=${spreadId}`);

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
  it('shows a spinner while the plans load', async () => {
    await openPlans('billingSlow');

    expect(screen.getByRole('progressbar', { name: 'Contacting the store…' })).toBeOnTheScreen();
  });

  it('disables the buttons while the plans load', async () => {
    await openPlans('billingSlow');

    expect(getButton('Continue')).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
  });

  it('shows a spinner during a purchase', async () => {
    const device = await openPlans();
    device.switches.add('billingSlow');

    await pressButton('Continue');

    expect(getButton('Continue')).toBeBusy();
  });

  it('disables the controls during a purchase', async () => {
    const device = await openPlans();
    device.switches.add('billingSlow');

    await pressButton('Continue');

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
  it('shows the cached status', async () => {
    await launchOnNewDevice('/plans', { hasPremium: true, switchNames: [switchName] });

    expect(screen.getByText('Premium until February 8')).toBeOnTheScreen();
  });

  it('says why there are no plans', async () => {
    await launchOnNewDevice('/plans', { hasPremium: true, switchNames: [switchName] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('loads the plans on Retry', async () => {
    const device = await openPlans(switchName);
    device.switches.delete(switchName);

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });
});
