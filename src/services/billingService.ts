import type { BillingStatus, PlanId } from '@/domain/entitlement';

export type Plan = {
  id: PlanId;
  /** The price as the store formats it for the user's storefront. */
  price: string;
};

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`billing request rejected with code "${code}"`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** Every method rejects with a `BillingError`. */
export type BillingService = {
  /** Resolves to an empty list when the store offers no plans. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  getStatus(): Promise<BillingStatus>;
};
