import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EMPTY_JOURNAL_FILTER, type JournalFilter } from '@/domain/reading';
import { isSpreadId } from '@/domain/spread';
import { ShareJournalPdfButton } from '@/features/pdf';

import { JournalList } from './JournalList';

/** The journal above another screen, opened on the `tag` or `spreadId` search parameter. */
export function FilteredJournalScreen(): ReactNode {
  const { t } = useTranslation();
  const { tag, spreadId } = useLocalSearchParams();
  const [filter, setFilter] = useState<JournalFilter>({
    ...EMPTY_JOURNAL_FILTER,
    tag: typeof tag === 'string' ? tag : null,
    spreadId: isSpreadId(spreadId) ? spreadId : null,
  });

  return (
    <ScreenFrame>
      <ScreenHeader
        title={t('journal.title')}
        actions={<ShareJournalPdfButton filter={filter} />}
      />
      <JournalList filter={filter} onChangeFilter={setFilter} />
    </ScreenFrame>
  );
}
