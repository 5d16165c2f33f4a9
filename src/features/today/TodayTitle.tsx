import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { getDayPeriod } from '@/domain/dayPeriod';
import { getLocalHour } from '@/domain/localDate';
import { useRemainingDrawsText } from '@/features/cast';
import { useClockState } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

export function TodayTitle(): ReactNode {
  const { t } = useTranslation();
  const { now, timeZone, today } = useClockState();
  const formatDate = useDateFormatter();
  const remainingDrawsText = useRemainingDrawsText();
  const dayPeriod = getDayPeriod(getLocalHour(now, timeZone));

  return (
    <ScreenTitle
      overline={formatDate(today, 'weekdayDayMonth')}
      detail={remainingDrawsText === null ? undefined : t('today.draws', { remainingDrawsText })}
      title={t(`today.greetings.${dayPeriod}.title`)}
      emphasis={t(`today.greetings.${dayPeriod}.emphasis`)}
    />
  );
}
