import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { QueryView } from '@/components/states/QueryView';
import type { LocalDate } from '@/domain/localDate';
import { DailyNoteField } from '@/features/today';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useToday } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

import { DailyRuneLink } from './DailyRuneLink';
import { HistoryEventRow } from './HistoryEventRow';
import { NoEventsCard } from './NoEventsCard';
import { useHistoryDay } from './useHistoryQueries';

type Props = {
  localDate: LocalDate;
};

export function DaySection({ localDate }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDate = useDateFormatter();
  const dayQuery = useHistoryDay(localDate);

  // `day` is the previous selection until `localDate` has loaded, so the title uses its date.
  return (
    <QueryView query={dayQuery} skeletonHeights={[80, 140]}>
      {(day) => (
        <Section
          title={capitalizeFirstLetter(formatDate(day.localDate, 'weekdayDayMonth'))}
          detail={day.localDate === today ? t('history.today') : undefined}
        >
          {day.dailyRune !== null && (
            <>
              <DailyRuneLink dailyRune={day.dailyRune} />
              <DailyNoteField dailyRune={day.dailyRune} />
            </>
          )}
          {day.events.length === 0 ? (
            <NoEventsCard day={day} />
          ) : (
            <ListGroup>
              {day.events.map((event) => (
                <HistoryEventRow key={event.id} event={event} />
              ))}
            </ListGroup>
          )}
        </Section>
      )}
    </QueryView>
  );
}
