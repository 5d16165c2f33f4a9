import {
  applyBillingStatus,
  FREE_ENTITLEMENT,
  getPlanStatus,
  hasPremiumAccess,
  type Entitlement,
} from './entitlement';

const EXPIRES_AT = '2027-02-01T00:00:00.000Z';
const CHECKED_AT = '2027-01-20T00:00:00.000Z';
const MONTHLY_ENTITLEMENT: Entitlement = {
  premium: true,
  plan: 'monthly',
  expiresAt: EXPIRES_AT,
  checkedAt: null,
};
const LIFETIME_ENTITLEMENT: Entitlement = {
  premium: true,
  plan: 'lifetime',
  expiresAt: null,
  checkedAt: null,
};

describe('hasPremiumAccess', () => {
  it('denies access to the free entitlement', () => {
    expect(hasPremiumAccess(FREE_ENTITLEMENT, new Date(CHECKED_AT))).toBe(false);
  });

  it('grants access until 1 ms before 7 days after expiresAt', () => {
    expect(hasPremiumAccess(MONTHLY_ENTITLEMENT, new Date('2027-02-07T23:59:59.999Z'))).toBe(true);
  });

  it('denies access exactly 7 days after expiresAt', () => {
    expect(hasPremiumAccess(MONTHLY_ENTITLEMENT, new Date('2027-02-08T00:00:00.000Z'))).toBe(false);
  });

  it('gives no grace period when premium is false', () => {
    expect(hasPremiumAccess({ ...MONTHLY_ENTITLEMENT, premium: false }, new Date(EXPIRES_AT))).toBe(
      false,
    );
  });

  it('never expires the lifetime plan', () => {
    expect(hasPremiumAccess(LIFETIME_ENTITLEMENT, new Date('2127-01-01T00:00:00Z'))).toBe(true);
  });
});

describe('applyBillingStatus', () => {
  it('replaces the cached entitlement with a status that has a plan', () => {
    const status = { premium: true, plan: 'lifetime', expiresAt: null } as const;

    expect(applyBillingStatus(MONTHLY_ENTITLEMENT, status, CHECKED_AT)).toEqual({
      premium: true,
      plan: 'lifetime',
      expiresAt: null,
      checkedAt: CHECKED_AT,
    });
  });

  it('keeps the last plan and expiresAt when the status has none', () => {
    const status = { premium: false, plan: null, expiresAt: null };

    expect(applyBillingStatus(MONTHLY_ENTITLEMENT, status, CHECKED_AT)).toEqual({
      premium: false,
      plan: 'monthly',
      expiresAt: EXPIRES_AT,
      checkedAt: CHECKED_AT,
    });
  });
});

describe('getPlanStatus', () => {
  it('is free when there never was a plan', () => {
    expect(getPlanStatus(FREE_ENTITLEMENT, new Date(CHECKED_AT))).toEqual({ kind: 'free' });
  });

  it('is lifetime with access and no expiresAt', () => {
    expect(getPlanStatus(LIFETIME_ENTITLEMENT, new Date(CHECKED_AT))).toEqual({ kind: 'lifetime' });
  });

  it.each([
    ['active', '2027-01-31T23:59:59.999Z', EXPIRES_AT],
    ['gracePeriod', '2027-02-01T00:00:00.000Z', '2027-02-08T00:00:00.000Z'],
    ['gracePeriod', '2027-02-07T23:59:59.999Z', '2027-02-08T00:00:00.000Z'],
    ['expired', '2027-02-08T00:00:00.000Z', EXPIRES_AT],
  ])('is %s at %s for a subscription that expires on 1 February', (kind, now, endsAt) => {
    expect(getPlanStatus(MONTHLY_ENTITLEMENT, new Date(now))).toEqual({ kind, endsAt });
  });

  it.each([MONTHLY_ENTITLEMENT, LIFETIME_ENTITLEMENT])(
    'is revoked when the $plan plan is withdrawn early',
    (entitlement) => {
      const status = getPlanStatus({ ...entitlement, premium: false }, new Date(CHECKED_AT));

      expect(status).toEqual({ kind: 'revoked' });
    },
  );
});
