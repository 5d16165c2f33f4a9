import { useTranslation } from 'react-i18next';

import { getElapsedTime } from '@/domain/elapsedTime';
import type { Reading } from '@/domain/reading';
import { useToday } from '@/state/storeHooks';

/** Returns a function that gives text such as "Cast 4 weeks ago". */
export function useReadingAgeFormatter(): (reading: Reading) => string {
  const { t } = useTranslation();
  const today = useToday();

  return ({ localDate }) => {
    const { unit, count } = getElapsedTime(localDate, today);
    return t(`journal.age.${unit}`, { count });
  };
}
