import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { findAnniversaryReading } from '@/db/journalRepository';
import { useToday } from '@/state/storeHooks';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

import { ReadingRow } from './ReadingRow';
import { useReadingAgeFormatter } from './useReadingAgeFormatter';

/** A reading from today's date in an earlier year, if there is one. */
export function AnniversaryReading(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatAge = useReadingAgeFormatter();
  const { data: reading = null } = useDatabaseQuery(['anniversaryReading', today], (executor) =>
    findAnniversaryReading(executor, today),
  );

  if (reading === null) return null;
  return (
    <Section title={t('journal.anniversary')}>
      <ListGroup>
        <ReadingRow reading={reading} subtitle={formatAge(reading)} />
      </ListGroup>
    </Section>
  );
}
