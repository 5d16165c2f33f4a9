import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { Reading } from '@/domain/reading';
import { useDateFormatter } from '@/state/useDateFormatter';

import { RevisitSheet } from './RevisitSheet';
import { useRevisitActions } from './useRevisitActions';

function getRevisitState({ revisitOn, revisitDone }: Reading): 'none' | 'planned' | 'done' {
  if (revisitOn === null) return 'none';
  return revisitDone ? 'done' : 'planned';
}

type Props = {
  reading: Reading;
};

export function RevisitSection({ reading }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { setDate } = useRevisitActions(reading.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { revisitOn } = reading;
  const state = getRevisitState(reading);

  return (
    <Section title={t('reading.revisit.title')}>
      <ListGroup>
        <ListRow
          leading={
            <IconCircle
              icon={state === 'done' ? 'calendar-check-outline' : 'calendar-clock-outline'}
            />
          }
          title={t(`reading.revisit.${state}.title`, {
            date: revisitOn && formatDate(revisitOn, 'dayMonth'),
          })}
          subtitle={t(`reading.revisit.${state}.subtitle`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <RevisitSheet
          revisitOn={revisitOn}
          onSelect={setDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
