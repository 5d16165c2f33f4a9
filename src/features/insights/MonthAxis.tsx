import type { ReactNode } from 'react';
import { View } from 'react-native';

import { listMonthStarts } from '@/domain/calendar';
import type { DateRange } from '@/domain/localDate';
import { useDateFormatter } from '@/state/useDateFormatter';

import { AxisLabel } from './AxisLabel';

type Props = {
  dateRange: DateRange;
};

/** The initial of each month of `dateRange`, in columns of equal width. */
export function MonthAxis({ dateRange }: Props): ReactNode {
  const formatDate = useDateFormatter();
  return (
    <View className="flex-row">
      {listMonthStarts(dateRange).map((monthStart) => (
        <AxisLabel key={monthStart} className="flex-1 text-center">
          {formatDate(monthStart, 'narrowMonth')}
        </AxisLabel>
      ))}
    </View>
  );
}
