import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Reading } from '@/domain/reading';

import { RevisitSheet } from './RevisitSheet';
import { useRevisitActions } from './useRevisitActions';

type Props = {
  reading: Reading;
  onAddFollowUp: () => void;
};

export function DueRevisitNotice({ reading, onAddFollowUp }: Props): ReactNode {
  const { t } = useTranslation();
  const { setDate, markDone } = useRevisitActions(reading.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        icon="calendar-clock-outline"
        title={t('reading.revisit.due.title')}
        message={t('reading.revisit.due.message')}
        actions={[
          { label: t('reading.revisit.due.write'), onPress: onAddFollowUp },
          { label: t('reading.revisit.due.markDone'), onPress: markDone },
          { label: t('reading.revisit.due.move'), onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {isSheetOpen && (
        <RevisitSheet
          revisitOn={reading.revisitOn}
          onSelect={setDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
