import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/fields/SearchField';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenTitle } from '@/components/screen/ScreenTitle';
import { EmptyState } from '@/components/states/EmptyState';
import { searchRunes } from '@/content/runeSearch';
import { AETT_NUMBERS } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

import { AettSection } from './AettSection';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const runes = searchRunes(query, language);

  return (
    <Screen>
      <ScreenTitle overline={t('library.overline')} title={t('library.title')} />
      <SearchField label={t('library.search')} value={query} onChangeText={setQuery} />
      {AETT_NUMBERS.map((aett) => (
        <AettSection key={aett} aett={aett} runes={runes.filter((rune) => rune.aett === aett)} />
      ))}
      {runes.length === 0 && (
        <EmptyState
          runeId="kenaz"
          title={t('library.noMatch.title')}
          message={t('library.noMatch.message')}
          action={{ label: t('library.noMatch.action'), onPress: () => setQuery('') }}
        />
      )}
      {query === '' && (
        <ListGroup>
          <ListRow
            leading={<IconCircle icon="bank-outline" />}
            title={t('library.about.title')}
            subtitle={t('library.about.summary')}
            onPress={() => router.navigate('/about-runes')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
