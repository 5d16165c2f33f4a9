import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { goBack } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useHaptics } from '@/components/useHaptics';
import { getSpread } from '@/content/spreadCatalog';
import { canUseSpread } from '@/domain/cast';
import type { PlanId } from '@/domain/entitlement';
import { isSpreadId } from '@/domain/spread';
import { usePremiumAccess } from '@/state/premiumAccess';
import { useEntitlement } from '@/state/storeHooks';

import { CheckoutFooter } from './CheckoutFooter';
import { LockedSpreadCard } from './LockedSpreadCard';
import { PlanList } from './PlanList';
import { PlanOption, type PlanOptionState } from './PlanOption';
import { PremiumOverview } from './PremiumOverview';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';
import { usePlanStatus } from './usePlanStatus';

/** The optional `spreadId` search parameter names the locked spread that opened the screen. */
export function PlansScreen(): ReactNode {
  return usePlanStatus().kind === 'lifetime' ? <LifetimeScreen /> : <PlanSelectionScreen />;
}

function LifetimeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader leaveIcon="close" />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <PremiumOverview />
      <Notice
        icon="infinity"
        title={t('premium.lifetime.title')}
        message={t('premium.lifetime.message')}
      />
    </Screen>
  );
}

function PlanSelectionScreen(): ReactNode {
  const { t } = useTranslation();
  const { spreadId } = useLocalSearchParams();
  const playHaptic = useHaptics();
  const entitlement = useEntitlement();
  const hasPremium = usePremiumAccess();
  const status = usePlanStatus();
  const plansQuery = usePlans();
  const checkout = useCheckout();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);

  const spread = isSpreadId(spreadId) ? getSpread(spreadId) : null;
  const currentPlanId = status.kind === 'active' ? entitlement.plan : null;
  const purchasablePlans = plansQuery.data?.filter(({ id }) => id !== currentPlanId) ?? [];
  // A user who already has Premium gets no preselection, so that one tap cannot change their plan.
  const defaultPlan = hasPremium ? undefined : purchasablePlans[0];
  const selectedPlan = purchasablePlans.find(({ id }) => id === selectedPlanId) ?? defaultPlan;
  const isBusy =
    plansQuery.isFetching || checkout.purchasePlan.isPending || checkout.restorePurchases.isPending;

  function getOptionState(planId: PlanId): PlanOptionState {
    if (planId === currentPlanId) return 'current';
    return planId === selectedPlan?.id ? 'selected' : 'unselected';
  }

  function selectPlan(planId: PlanId): void {
    playHaptic('selection');
    checkout.clearFailure();
    setSelectedPlanId(planId);
  }

  return (
    <Screen
      header={<ScreenHeader leaveIcon="close" />}
      footer={<CheckoutFooter checkout={checkout} selectedPlan={selectedPlan} isBusy={isBusy} />}
    >
      {spread !== null && !canUseSpread(spread, hasPremium) && <LockedSpreadCard spread={spread} />}
      <PremiumOverview />
      {status.kind === 'gracePeriod' && (
        <Notice
          icon="timer-sand"
          title={t('premium.gracePeriod.title')}
          message={t('premium.gracePeriod.message')}
        />
      )}
      <PlanList
        query={plansQuery}
        renderPlan={(plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            state={getOptionState(plan.id)}
            isDisabled={isBusy}
            onSelect={() => selectPlan(plan.id)}
          />
        )}
      />
      <AppText variant="caption" color="textMuted" className="text-center">
        {t('premium.journalPromise')}
      </AppText>
    </Screen>
  );
}
