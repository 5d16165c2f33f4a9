import { useTranslation } from 'react-i18next';

import { getPlanStatus, type PlanStatus } from '@/domain/entitlement';
import { toLocalDate } from '@/domain/localDate';
import { useClockState, useEntitlement } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

export function usePlanStatus(): PlanStatus {
  return getPlanStatus(useEntitlement(), useClockState().now);
}

/** Returns one short line, such as "Free plan" or "Premium until 8 February". */
export function usePlanStatusText(): string {
  const { t } = useTranslation();
  const { timeZone } = useClockState();
  const formatDate = useDateFormatter();
  const status = usePlanStatus();
  if (!('endsAt' in status)) return t(`premium.status.${status.kind}`);

  const date = formatDate(toLocalDate(new Date(status.endsAt), timeZone), 'dayMonth');
  return t(`premium.status.${status.kind}`, { date });
}
