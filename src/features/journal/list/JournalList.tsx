import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/fields/SearchField';
import { openReading } from '@/components/navigation';
import { PagedList } from '@/components/screen/PagedList';
import { EmptyState } from '@/components/states/EmptyState';
import type { JournalEntry } from '@/db/journalRepository';
import { isSameMonth } from '@/domain/calendar';
import { EMPTY_JOURNAL_FILTER, type JournalFilter } from '@/domain/reading';
import { capitalizeFirstLetter } from '@/i18n/dateFormat';
import { useDateFormatter } from '@/state/useDateFormatter';

import { FilterBar } from './FilterBar';
import { ReadingCard } from './ReadingCard';
import { useJournalPages } from './useJournalPages';

type Props = {
  filter: JournalFilter;
  onChangeFilter: (filter: JournalFilter) => void;
  title?: ReactNode;
  bottomClearance?: number;
};

/** The search field, the filter chips and the matching readings under month headings. */
export function JournalList({ filter, onChangeFilter, title, bottomClearance }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const query = useJournalPages(filter);

  function renderEntry(entry: JournalEntry, previousEntry: JournalEntry | undefined): ReactNode {
    const startsMonth =
      previousEntry === undefined || !isSameMonth(previousEntry.localDate, entry.localDate);
    return (
      <>
        {startsMonth && (
          <AppText role="heading" variant="section" className="mb-2.5 mt-1.5">
            {capitalizeFirstLetter(formatDate(entry.localDate, 'monthYear'))}
          </AppText>
        )}
        <ReadingCard entry={entry} onSelect={openReading} />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      getKey={(entry) => entry.id}
      renderItem={renderEntry}
      bottomClearance={bottomClearance}
      header={
        <>
          {title}
          <SearchField
            label={t('journal.search')}
            value={filter.searchQuery}
            onChangeText={(searchQuery) => onChangeFilter({ ...filter, searchQuery })}
          />
          <FilterBar filter={filter} onChangeFilter={onChangeFilter} />
        </>
      }
      emptyState={
        <EmptyState
          runeId="kenaz"
          title={t('journal.noMatch.title')}
          message={t('journal.noMatch.message')}
          action={{
            label: t('journal.noMatch.action'),
            onPress: () => onChangeFilter(EMPTY_JOURNAL_FILTER),
          }}
        />
      }
    />
  );
}
