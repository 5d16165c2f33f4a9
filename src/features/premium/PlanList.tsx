import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import type { Plan } from '@/services/billingService';
import { useRuntime } from '@/state/runtimeContext';
import { useThemeColors } from '@/theme/themeContext';

import { refreshEntitlement } from './entitlementCache';

type Props = {
  query: UseQueryResult<Plan[]>;
  renderPlan: (plan: Plan) => ReactNode;
};

/** Renders a spinner while `query` loads, a notice with Retry when it has no plans, or the plans. */
export function PlanList({ query, renderPlan }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const colors = useThemeColors();

  function retryRequests(): void {
    void query.refetch();
    void refreshEntitlement(runtime);
  }

  if (query.isFetching) {
    return (
      <Card
        accessible
        role="progressbar"
        aria-label={t('premium.connecting')}
        className="min-h-[220px] items-center justify-center gap-3"
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText color="textMuted">{t('premium.connecting')}</AppText>
      </Card>
    );
  }

  if (!query.isSuccess || query.data.length === 0) {
    const cause = query.isError ? 'unreachable' : 'noPlans';
    return (
      <Notice
        icon={query.isError ? 'cloud-off-outline' : 'storefront-outline'}
        title={t(`premium.${cause}.title`)}
        message={t(`premium.${cause}.message`)}
        actions={[{ label: t('common.retry'), onPress: retryRequests }]}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('premium.plansLabel')} className="gap-2">
      {query.data.map(renderPlan)}
    </View>
  );
}
