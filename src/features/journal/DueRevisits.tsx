import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { PAGE_SIZE } from '@/db/page';
import { listDueRevisits } from '@/db/revisitRepository';
import { useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

import { ReadingRow } from './ReadingRow';
import { useReadingAgeFormatter } from './useReadingAgeFormatter';

const INITIAL_ROW_COUNT = 3;

export function DueRevisits(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatAge = useReadingAgeFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { data: readings = [] } = useDatabaseQuery(
    ['dueRevisits', today, rowCount],
    (executor) => listDueRevisits(executor, today, rowCount + 1),
    { keepsPreviousData: true },
  );

  if (readings.length === 0) return null;
  return (
    <Section title={t('journal.dueRevisits')}>
      <ListGroup>
        {readings.slice(0, rowCount).map((reading) => (
          <ReadingRow key={reading.id} reading={reading} subtitle={formatAge(reading)} />
        ))}
        {readings.length > rowCount && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
