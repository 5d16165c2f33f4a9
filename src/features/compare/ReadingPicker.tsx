import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { SearchField } from '@/components/fields/SearchField';
import { IconButton } from '@/components/IconButton';
import { goToTab } from '@/components/navigation';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { CONTENT_COLUMN_CLASS, ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';
import { EMPTY_JOURNAL_FILTER, type Reading } from '@/domain/reading';
import { ReadingCard, useJournalPages, useSavedReadingCount } from '@/features/journal';

import { ReadingSummary } from './ReadingSummary';

type Props = {
  /** The reading that is already selected, while the second one is being picked. */
  firstReading: Reading | undefined;
  onToggleReading: (readingId: string) => void;
};

export function ReadingPicker({ firstReading, onToggleReading }: Props): ReactNode {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  const query = useJournalPages({ ...EMPTY_JOURNAL_FILTER, searchQuery });
  const readingCount = useSavedReadingCount();
  const header = <ScreenHeader title={t('compare.create')} />;

  if (readingCount !== undefined && readingCount < 2) {
    return (
      <Screen header={header}>
        <EmptyState
          runeId="gebo"
          title={t('compare.picker.tooFew.title')}
          message={t('compare.picker.tooFew.message')}
          action={{ label: t('cast.start'), onPress: () => goToTab('/cast') }}
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame>
      {header}
      <SelectionPrompt firstReading={firstReading} onToggleReading={onToggleReading} />
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <ReadingCard
            entry={entry}
            overline={entry.id === firstReading?.id ? t('compare.picker.selected') : undefined}
            onSelect={onToggleReading}
          />
        )}
        header={
          <SearchField
            label={t('journal.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        }
        emptyState={
          <EmptyState
            runeId="kenaz"
            title={t('journal.noMatch.title')}
            message={t('compare.picker.noMatch')}
            action={{ label: t('journal.noMatch.action'), onPress: () => setSearchQuery('') }}
          />
        }
      />
    </ScreenFrame>
  );
}

/** It stays above the list, so that a selection is visible at any scroll offset. */
function SelectionPrompt({ firstReading, onToggleReading }: Props): ReactNode {
  const { t } = useTranslation();
  const prompt =
    firstReading === undefined ? t('compare.picker.firstTitle') : t('compare.picker.secondTitle');
  useAnnouncement(prompt);

  return (
    <View className={`gap-3 pb-2.5 ${CONTENT_COLUMN_CLASS}`}>
      {firstReading !== undefined && (
        <View className={`flex-row items-center py-2 pl-2 pr-1 ${CARD_CLASSES.accent}`}>
          <View className="flex-1">
            <ReadingSummary reading={firstReading} maxLineCount={1} />
          </View>
          <IconButton
            icon="close"
            iconSize={20}
            label={t('compare.picker.deselect')}
            onPress={() => onToggleReading(firstReading.id)}
          />
        </View>
      )}
      <AppText role="heading" variant="section" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        {prompt}
      </AppText>
    </View>
  );
}
