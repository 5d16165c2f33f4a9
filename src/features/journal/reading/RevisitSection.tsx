import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { isRevisitDue, type Reading } from '@/domain/reading';
import { useToday } from '@/state/storeHooks';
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
  const today = useToday();
  const formatDate = useDateFormatter();
  const { setDate, markDone } = useRevisitActions(reading.id);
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
        {isRevisitDue(reading, today) && (
          <ListRow
            leading={<IconCircle icon="check" />}
            title={t('reading.revisit.finish')}
            trailing={null}
            onPress={markDone}
          />
        )}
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
