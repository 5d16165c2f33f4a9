import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { QueryView } from '@/components/states/QueryView';
import { isLocalDate } from '@/domain/calendar';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';

import { DaySection } from './DaySection';
import { MonthCalendar } from './MonthCalendar';
import { useHistoryMonth } from './useHistoryQueries';

/** Opens on the `date` search parameter, or on today without it. */
export function HistoryScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  if (date !== undefined && !isLocalDate(date)) return <NotFoundScreen />;
  return <HistoryView key={date} initialDate={date} />;
}

function HistoryView({ initialDate }: { initialDate: LocalDate | undefined }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(initialDate ?? today);
  const monthQuery = useHistoryMonth(selectedDate);

  const todayButton = selectedDate !== today && (
    <IconButton
      icon="calendar-today-outline"
      iconSize={22}
      label={t('history.showToday')}
      onPress={() => setSelectedDate(today)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('history.title')} actions={todayButton} />}>
      <QueryView query={monthQuery} skeletonHeights={[364, 80, 140]}>
        {(month) => (
          <>
            <MonthCalendar
              month={month}
              selectedDate={selectedDate}
              onSelectDate={setSelectedDate}
            />
            <DaySection localDate={selectedDate} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
