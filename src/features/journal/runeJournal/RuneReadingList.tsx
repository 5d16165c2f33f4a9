import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToTab, openReading } from '@/components/navigation';
import { PagedList } from '@/components/screen/PagedList';
import { EmptyState } from '@/components/states/EmptyState';
import { getRune } from '@/content/runeCatalog';
import { getSpread } from '@/content/spreadCatalog';
import { EMPTY_JOURNAL_FILTER, type Reading } from '@/domain/reading';
import { getOrientation, type RuneId } from '@/domain/rune';
import { getPosition } from '@/domain/spread';
import { useLanguage } from '@/i18n/useLanguage';

import { ReadingCard } from '../list/ReadingCard';
import { useJournalPages } from '../list/useJournalPages';

type Props = {
  runeId: RuneId;
  header: ReactNode;
};

export function RuneReadingList({ runeId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useJournalPages({ ...EMPTY_JOURNAL_FILTER, runeId });

  function describeRunePosition({ spreadId, stones }: Reading): string | undefined {
    const stone = stones.find((candidate) => candidate.runeId === runeId);
    if (stone === undefined) return undefined;
    const { label } = getPosition(getSpread(spreadId), stone.positionIndex);
    return `${label[language]} · ${t(`runes.orientations.${getOrientation(stone)}`)}`;
  }

  return (
    <PagedList
      query={query}
      header={header}
      getKey={(entry) => entry.id}
      renderItem={(entry) => (
        <ReadingCard entry={entry} overline={describeRunePosition(entry)} onSelect={openReading} />
      )}
      emptyState={
        <EmptyState
          runeId={null}
          title={t('journal.rune.noReadings.title', { name: getRune(runeId).names[language] })}
          message={t('journal.rune.noReadings.message')}
          action={{ label: t('cast.start'), onPress: () => goToTab('/cast') }}
        />
      }
    />
  );
}
