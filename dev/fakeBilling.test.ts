import { FREE_BILLING_STATUS } from '@tests/support/builders';
import { createTestDevice } from '@tests/support/testDevice';

import type { DevSwitchName } from './devSwitches';

async function createBilling(...switchNames: DevSwitchName[]) {
  const { services, clock } = await createTestDevice({ switchNames });
  return { billing: services.billingService, clock };
}

afterEach(() => jest.useRealTimers());

describe('createFakeBilling', () => {
  it('offers three plans with price strings', async () => {
    const { billing } = await createBilling();

    expect(await billing.getPlans()).toEqual([
      { id: 'monthly', price: '€2.99' },
      { id: 'annual', price: '€19.99' },
      { id: 'lifetime', price: '€49.99' },
    ]);
  });

  it.each([
    ['monthly', '2027-02-08T08:41:00.000Z'],
    ['annual', '2028-01-09T08:41:00.000Z'],
    ['lifetime', null],
  ] as const)('restores a purchased %s plan with expiresAt %s', async (plan, expiresAt) => {
    const { billing } = await createBilling();

    await billing.purchase(plan);

    expect(await billing.restore()).toEqual({ premium: true, plan, expiresAt });
  });

  it('ends a subscription at expiresAt', async () => {
    const { billing, clock } = await createBilling();
    await billing.purchase('monthly');

    clock.time = '2027-02-08T08:41:00.000Z';

    expect(await billing.getStatus()).toMatchObject({ premium: false, plan: 'monthly' });
  });

  it('responds after 3 seconds with billingSlow', async () => {
    const { billing } = await createBilling('billingSlow');
    const onResponse = jest.fn();
    jest.useFakeTimers();
    void billing.getStatus().then(onResponse);

    await jest.advanceTimersByTimeAsync(2999);
    expect(onResponse).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResponse).toHaveBeenCalledWith(FREE_BILLING_STATUS);
  });

  it.each(['getPlans', 'purchase', 'restore', 'getStatus'])(
    'rejects %s as unavailable with billingOffline',
    async (methodName) => {
      const { billing } = await createBilling('billingOffline');

      await expect(billing[methodName]('monthly')).rejects.toMatchObject({ code: 'unavailable' });
    },
  );

  it.each([
    ['billingRefusal', 'failed'],
    ['billingCancellation', 'cancelled'],
  ] as const)('with %s, rejects a purchase as %s and grants nothing', async (switchName, code) => {
    const { billing } = await createBilling(switchName);

    await expect(billing.purchase('annual')).rejects.toMatchObject({ code });
    expect(await billing.getStatus()).toEqual(FREE_BILLING_STATUS);
  });

  it.each([
    ['billingExpiry', { premium: false, plan: 'monthly', expiresAt: '2026-12-30T08:41:00.000Z' }],
    ['billingLifetime', { premium: true, plan: 'lifetime', expiresAt: null }],
  ] as const)('forces the status with %s', async (switchName, expectedStatus) => {
    const { billing } = await createBilling(switchName);

    expect(await billing.getStatus()).toEqual(expectedStatus);
  });
});
