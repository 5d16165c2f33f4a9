import { useTranslation } from 'react-i18next';

import { getDigitalDrawCount } from '@/db/drawCounterRepository';
import { countRemainingFreeDraws, FREE_DAILY_DRAW_LIMIT } from '@/domain/cast';
import { usePremiumAccess } from '@/state/premiumAccess';
import { useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

/** Returns text such as "2 of 3 left today". It is null with Premium, and until the count loads. */
export function useRemainingDrawsText(): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const hasPremium = usePremiumAccess();
  const { data: drawCount } = useDatabaseQuery(['digitalDrawCount', today], (executor) =>
    getDigitalDrawCount(executor, today),
  );

  if (hasPremium || drawCount === undefined) return null;
  return t('cast.remainingDraws', {
    remainingCount: countRemainingFreeDraws(drawCount),
    limit: FREE_DAILY_DRAW_LIMIT,
  });
}
