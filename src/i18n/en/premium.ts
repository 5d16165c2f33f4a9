export const premium = {
  name: 'Premium',
  lockedSpread: '{{name}} is a Premium spread',
  journalPromise: 'Your journal stays yours, with or without Premium.',
  connecting: 'Contacting the store…',
  restore: 'Restore purchases',
  purchased: 'Welcome to Premium.',
  restored: 'Premium is restored.',
  status: {
    free: 'Free plan',
    active: 'Premium until {{date}}',
    gracePeriod: 'Premium until {{date}}',
    expired: 'Premium expired on {{date}}',
    revoked: 'Premium has expired',
    lifetime: 'Premium for life',
  },
  freeStatus: 'You are on the free plan',
  benefits: {
    draws: 'Unlimited digital draws',
    spreads: 'Five more spreads',
    practices: 'Three guided practices',
    compare: 'Compare two readings',
  },
  plansLabel: 'Plans',
  currentPlan: 'Your current plan',
  plans: {
    annual: {
      name: 'Annual',
      period: 'Renews every year',
      terms: '{{price}} a year, renewed automatically until you cancel in your store account.',
    },
    monthly: {
      name: 'Monthly',
      period: 'Renews every month',
      terms: '{{price}} a month, renewed automatically until you cancel in your store account.',
    },
    lifetime: {
      name: 'Lifetime',
      period: 'Pay once',
      terms: '{{price}}, once. If you have a subscription, cancel it in your store account.',
    },
  },
  gracePeriod: {
    title: 'Your renewal is not confirmed yet',
    message: 'Premium stays open for a few days, until the store can be reached.',
  },
  lifetime: {
    title: 'Thank you',
    message: 'All of Kylver is yours for good. There is nothing to renew.',
  },
  unreachable: {
    title: 'The store cannot be reached',
    message: 'Check your connection. Your plan is shown as it was last known.',
  },
  noPlans: {
    title: 'No plans are on offer right now',
    message: 'Your current plan is not affected. Try again a little later.',
  },
  failures: {
    unavailable: {
      title: 'The store did not answer',
      message: 'Check your connection and try again.',
    },
    purchaseFailed: {
      title: 'The purchase did not go through',
      message: 'Your plan has not changed. Check your payment method, then try again.',
    },
    restoreFailed: {
      title: 'Your purchases could not be restored',
      message: 'Your plan has not changed. Try again in a moment.',
    },
    purchasePending: {
      title: 'The purchase is not confirmed yet',
      message: 'Premium will open once the store approves it.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Premium plan.',
    },
  },
};
