import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Plan } from '@/services/billingService';

import type { Checkout, CheckoutFailure } from './useCheckout';

type Props = {
  checkout: Checkout;
  selectedPlan: Plan | undefined;
  /** True while any request to the store is pending. */
  isBusy: boolean;
};

export function CheckoutFooter({ checkout, selectedPlan, isBusy }: Props): ReactNode {
  const { t } = useTranslation();
  const { purchasePlan, restorePurchases, failure } = checkout;

  function purchaseSelectedPlan(): void {
    if (selectedPlan !== undefined) purchasePlan.run(selectedPlan.id);
  }

  return (
    <>
      {failure !== null && <FailureNotice failure={failure} />}
      {failure === null && selectedPlan !== undefined && (
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          className="text-center"
        >
          {t(`premium.plans.${selectedPlan.id}.terms`, { price: selectedPlan.price })}
        </AppText>
      )}
      <Button
        label={t('common.continue')}
        isBusy={purchasePlan.isPending}
        isDisabled={selectedPlan === undefined || (isBusy && !purchasePlan.isPending)}
        onPress={purchaseSelectedPlan}
      />
      <Button
        variant="text"
        label={t('premium.restore')}
        isBusy={restorePurchases.isPending}
        isDisabled={isBusy && !restorePurchases.isPending}
        onPress={restorePurchases.run}
        className="-mb-2 -mt-1"
      />
    </>
  );
}

function FailureNotice({ failure }: { failure: CheckoutFailure }): ReactNode {
  const { t } = useTranslation();
  const title = t(`premium.failures.${failure}.title`);
  const isError = failure !== 'nothingToRestore' && failure !== 'purchasePending';
  // `Notice` announces only errors.
  useAnnouncement(isError ? null : title);

  return (
    <Notice
      icon={isError ? 'alert-circle-outline' : 'information-outline'}
      isError={isError}
      title={title}
      message={t(`premium.failures.${failure}.message`)}
    />
  );
}
