import { screen } from '@testing-library/react-native';

import { getAppState } from '@/db/appStateRepository';
import { SIMULATED_LATENCY_MS } from '@dev/devSwitches';
import { FREE_BILLING_STATUS } from '@tests/support/builders';
import {
  advanceTime,
  launchApp,
  launchOnNewDevice,
  pressButton,
  setAppState,
} from '@tests/support/testApp';
import { createTestDevice } from '@tests/support/testDevice';

/** Holds the next `getStatus` request. The returned function resolves it with its argument. */
function deferNextStatus(device) {
  let resolveRequest;
  const request = new Promise((resolve) => (resolveRequest = resolve));
  jest.spyOn(device.services.billingService, 'getStatus').mockReturnValueOnce(request);
  return async (status) => {
    resolveRequest(status);
    await advanceTime();
  };
}

function getCachedEntitlement(device) {
  return getAppState(device.executor, 'entitlement');
}

describe('the entitlement refresh', () => {
  it('caches the status of the store at launch', async () => {
    const device = await createTestDevice();
    device.switches.add('billingLifetime');

    await launchApp(device);

    expect(await getCachedEntitlement(device)).toEqual({
      premium: true,
      plan: 'lifetime',
      expiresAt: null,
      checkedAt: '2027-01-09T08:41:00.000Z',
    });
  });

  it('runs again on return to the foreground', async () => {
    const device = await launchOnNewDevice('/plans', { hasPremium: true });
    device.switches.add('billingExpiry');

    await setAppState('active');

    expect(screen.getByText('Premium expired on December 30, 2026')).toBeOnTheScreen();
  });

  it('does not block startup', async () => {
    const device = await createTestDevice();
    deferNextStatus(device);

    await launchApp(device);

    expect(screen.getByRole('button', { name: 'Open rune' })).toBeOnTheScreen();
  });

  it('leaves the cache unchanged when the store is offline', async () => {
    const device = await createTestDevice({ hasPremium: true });
    device.switches.add('billingOffline');
    device.clock.time = '2027-01-20T08:00:00Z';

    await launchApp(device);

    expect(await getCachedEntitlement(device)).toMatchObject({
      premium: true,
      checkedAt: '2027-01-09T08:41:00.000Z',
    });
  });

  it('discards a response that was requested before a purchase', async () => {
    const device = await createTestDevice();
    const resolveStatus = deferNextStatus(device);
    await launchApp(device, '/plans');
    await pressButton('Continue');

    await resolveStatus(FREE_BILLING_STATUS);

    expect(await getCachedEntitlement(device)).toMatchObject({ premium: true, plan: 'annual' });
  });

  it('discards a response that was requested during a purchase and arrives after it', async () => {
    const device = await launchOnNewDevice('/plans');
    device.switches.add('billingSlow');
    await pressButton('Continue');
    const resolveStatus = deferNextStatus(device);
    await setAppState('active');
    await advanceTime(SIMULATED_LATENCY_MS);

    await resolveStatus(FREE_BILLING_STATUS);

    expect(await getCachedEntitlement(device)).toMatchObject({ premium: true, plan: 'annual' });
  });

  it('discards a response that arrives after that of a later refresh', async () => {
    const device = await createTestDevice();
    const resolveStatus = deferNextStatus(device);
    await launchApp(device);
    device.switches.add('billingLifetime');
    await setAppState('active');

    await resolveStatus(FREE_BILLING_STATUS);

    expect(await getCachedEntitlement(device)).toMatchObject({ premium: true, plan: 'lifetime' });
  });
});
