import type { BillingStatus, PlanId } from '@/domain/entitlement';
import { MS_PER_DAY } from '@/domain/localDate';
import { BillingError, type BillingService, type Plan } from '@/services/billingService';
import type { Clock } from '@/services/services';

import { simulateLatency, type DevSwitches } from './devSwitches';

const STORAGE_KEY = 'fakeBillingStatus';

const PLANS: Plan[] = [
  { id: 'monthly', price: '€2.99' },
  { id: 'annual', price: '€19.99' },
  { id: 'lifetime', price: '€49.99' },
];

const DAY_COUNTS_BY_PLAN = { monthly: 30, annual: 365 };
const DAYS_SINCE_FORCED_EXPIRY = 10;

const FREE_STATUS: BillingStatus = { premium: false, plan: null, expiresAt: null };
const LIFETIME_STATUS: BillingStatus = { premium: true, plan: 'lifetime', expiresAt: null };

/** Keeps the purchase across launches, as a store account does. */
export type PurchaseStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};

type Options = {
  clock: Clock;
  switches: DevSwitches;
  storage: PurchaseStorage;
};

/** A store that charges nothing. Its subscriptions do not renew. */
export function createFakeBilling({ clock, switches, storage }: Options): BillingService {
  function getTimestampInDays(dayCount: number): string {
    return new Date(clock.getCurrentTime().getTime() + dayCount * MS_PER_DAY).toISOString();
  }

  async function simulateRequest(): Promise<void> {
    if (switches.has('billingSlow')) await simulateLatency();
    if (switches.has('billingOffline')) throw new BillingError('unavailable');
  }

  function readStatus(): BillingStatus {
    const status: BillingStatus = JSON.parse(storage.getItem(STORAGE_KEY) ?? 'null') ?? FREE_STATUS;
    if (switches.has('billingLifetime')) return LIFETIME_STATUS;
    if (switches.has('billingExpiry')) {
      return {
        premium: false,
        plan: 'monthly',
        expiresAt: getTimestampInDays(-DAYS_SINCE_FORCED_EXPIRY),
      };
    }
    const hasExpired = status.expiresAt !== null && status.expiresAt <= getTimestampInDays(0);
    return hasExpired ? { ...status, premium: false } : status;
  }

  function buildPurchasedStatus(plan: PlanId): BillingStatus {
    if (plan === 'lifetime') return LIFETIME_STATUS;
    return { premium: true, plan, expiresAt: getTimestampInDays(DAY_COUNTS_BY_PLAN[plan]) };
  }

  return {
    async getPlans() {
      await simulateRequest();
      return switches.has('billingNoPlans') ? [] : PLANS;
    },
    async purchase(planId) {
      await simulateRequest();
      if (switches.has('billingCancellation')) throw new BillingError('cancelled');
      if (switches.has('billingRefusal')) throw new BillingError('failed');
      const status = buildPurchasedStatus(planId);
      storage.setItem(STORAGE_KEY, JSON.stringify(status));
      return status;
    },
    async restore() {
      await simulateRequest();
      if (switches.has('billingRefusal')) throw new BillingError('failed');
      return readStatus();
    },
    async getStatus() {
      await simulateRequest();
      return readStatus();
    },
  };
}
