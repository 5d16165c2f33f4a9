import { BillingError, type BillingService } from '../billingService';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The billing service of a build without a store adapter. See docs/release.md. */
export const unavailableBillingService: BillingService = {
  getPlans: () => Promise.resolve([]),
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getStatus: rejectAsUnavailable,
};
