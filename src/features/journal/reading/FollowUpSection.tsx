import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { QueryView } from '@/components/states/QueryView';
import { listFollowUps } from '@/db/followUpRepository';
import type { FollowUp } from '@/domain/reading';
import { useDatabaseQuery } from '@/state/useDatabaseQuery';

import { FollowUpCard } from './FollowUpCard';

type Props = {
  readingId: string;
  /** The follow-up that the user just added. It has no row until its first text is saved. */
  newFollowUp: FollowUp | null;
  onAdd: () => void;
  onDiscardNew: () => void;
};

export function FollowUpSection({ readingId, newFollowUp, onAdd, onDiscardNew }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['followUps', readingId], (executor) =>
    listFollowUps(executor, [readingId]),
  );

  function renderFollowUps(storedFollowUps: FollowUp[]): ReactNode {
    const followUps = [...storedFollowUps];
    if (newFollowUp !== null && !followUps.some(({ id }) => id === newFollowUp.id))
      followUps.push(newFollowUp);

    if (followUps.length === 0)
      return <AppText color="textMuted">{t('reading.followUps.empty')}</AppText>;
    return followUps.map((followUp) => {
      const isNew = followUp.id === newFollowUp?.id;
      return (
        <FollowUpCard
          key={followUp.id}
          followUp={followUp}
          autoFocus={isNew}
          onDeleted={isNew ? onDiscardNew : undefined}
        />
      );
    });
  }

  return (
    <Section title={t('reading.followUps.title')}>
      <QueryView query={query} skeletonHeights={[72]}>
        {renderFollowUps}
      </QueryView>
      <Button variant="tonal" icon="feather" label={t('reading.followUps.add')} onPress={onAdd} />
    </Section>
  );
}
