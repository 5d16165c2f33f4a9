import { unavailableBillingService } from './unavailableBillingService';

describe('unavailableBillingService', () => {
  it('offers no plans', async () => {
    await expect(unavailableBillingService.getPlans()).resolves.toEqual([]);
  });

  it.each([
    ['purchase', () => unavailableBillingService.purchase('annual')],
    ['restore', () => unavailableBillingService.restore()],
    ['getStatus', () => unavailableBillingService.getStatus()],
  ])('rejects %s as unavailable', async (_methodName, callMethod) => {
    await expect(callMethod()).rejects.toMatchObject({ name: 'BillingError', code: 'unavailable' });
  });
});
