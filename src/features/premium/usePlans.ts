import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlanId } from '@/domain/entitlement';
import type { Plan } from '@/services/billingService';
import { useServices } from '@/state/runtimeContext';

const DISPLAY_ORDER: readonly PlanId[] = ['annual', 'monthly', 'lifetime'];

function sortPlans(plans: Plan[]): Plan[] {
  return [...plans].sort(
    (left, right) => DISPLAY_ORDER.indexOf(left.id) - DISPLAY_ORDER.indexOf(right.id),
  );
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billingService } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billingService.getPlans(),
    select: sortPlans,
    // A database write invalidates every query, and "static" exempts this one from the refetch.
    staleTime: 'static',
  });
}
