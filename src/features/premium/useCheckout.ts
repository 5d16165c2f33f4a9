import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { useHaptics } from '@/components/useHaptics';
import type { BillingStatus, PlanId } from '@/domain/entitlement';
import { BillingError } from '@/services/billingService';
import { useRuntime } from '@/state/runtimeContext';
import { showSnackbar } from '@/state/snackbar';
import { useRetryableAction, type RetryableAction } from '@/state/useRetryableAction';

import { cacheBillingStatus } from './entitlementCache';

/** Why the last purchase or restore did not grant Premium. */
export type CheckoutFailure =
  'unavailable' | 'purchaseFailed' | 'purchasePending' | 'restoreFailed' | 'nothingToRestore';

type RequestOutcomes = {
  successMessage: string;
  noPremiumFailure: CheckoutFailure;
  rejectionFailure: CheckoutFailure;
};

export type Checkout = {
  purchasePlan: RetryableAction<[planId: PlanId]>;
  restorePurchases: RetryableAction<[]>;
  failure: CheckoutFailure | null;
  clearFailure: () => void;
};

/** Runs purchases and restores. When either grants Premium, it closes the current screen. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const [failure, setFailure] = useState<CheckoutFailure | null>(null);
  const { billingService } = runtime.services;

  // The user can close the screen before a slow store responds, so both reports check the focus.
  function reportSuccess(message: string): void {
    playHaptic('success');
    showSnackbar(runtime, { message });
    if (navigation.isFocused()) goBack();
  }

  function reportFailure(newFailure: CheckoutFailure): void {
    if (navigation.isFocused()) setFailure(newFailure);
    else showSnackbar(runtime, { message: t(`premium.failures.${newFailure}.title`) });
  }

  function reportRejection(error: unknown, defaultFailure: CheckoutFailure): void {
    const code = error instanceof BillingError ? error.code : 'failed';
    if (code === 'cancelled') return;
    reportFailure(code === 'unavailable' ? 'unavailable' : defaultFailure);
  }

  function clearFailure(): void {
    setFailure(null);
  }

  async function runStoreRequest(
    requestStatus: () => Promise<BillingStatus>,
    outcomes: RequestOutcomes,
  ): Promise<void> {
    clearFailure();
    try {
      const status = await requestStatus();
      await cacheBillingStatus(runtime, status);
      if (status.premium) reportSuccess(outcomes.successMessage);
      else reportFailure(outcomes.noPremiumFailure);
    } catch (error) {
      reportRejection(error, outcomes.rejectionFailure);
    }
  }

  const purchasePlan = useRetryableAction((planId: PlanId) =>
    runStoreRequest(() => billingService.purchase(planId), {
      successMessage: t('premium.purchased'),
      noPremiumFailure: 'purchasePending',
      rejectionFailure: 'purchaseFailed',
    }),
  );

  const restorePurchases = useRetryableAction(() =>
    runStoreRequest(() => billingService.restore(), {
      successMessage: t('premium.restored'),
      noPremiumFailure: 'nothingToRestore',
      rejectionFailure: 'restoreFailed',
    }),
  );

  return { purchasePlan, restorePurchases, failure, clearFailure };
}
