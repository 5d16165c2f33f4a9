import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { getRune } from '@/content/runeCatalog';
import { isRuneId } from '@/domain/rune';
import { RuneJournalButton } from '@/features/journal';
import { ReviewListButton } from '@/features/review';
import { useLanguage } from '@/i18n/useLanguage';

import { AdjacentRuneLinks } from './AdjacentRuneLinks';
import { HistoricalContextCard } from './HistoricalContextCard';
import { ModernReflectionCard } from './ModernReflectionCard';
import { RuneExercises } from './RuneExercises';
import { RuneHeading } from './RuneHeading';
import { RuneNoteCard } from './RuneNoteCard';

export function RuneDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { runeId } = useLocalSearchParams();
  if (!isRuneId(runeId)) return <NotFoundScreen />;

  const rune = getRune(runeId);
  return (
    // The key resets the scroll position when the previous or next rune replaces this one.
    <Screen
      key={runeId}
      header={<ScreenHeader actions={<AdjacentRuneLinks runeId={runeId} />} />}
      footer={<RuneJournalButton runeId={runeId} />}
    >
      <RuneHeading rune={rune} />
      <HistoricalContextCard rune={rune} />
      <ModernReflectionCard rune={rune} />
      <RuneNoteCard rune={rune} />
      <RuneExercises rune={rune} />
      {rune.misuseNote !== null && (
        <Card className="gap-1">
          <AppText role="heading" variant="bodyStrong">
            {t('library.rune.misuse')}
          </AppText>
          <AppText color="textMuted">{rune.misuseNote[language]}</AppText>
        </Card>
      )}
      <ReviewListButton runeId={runeId} />
    </Screen>
  );
}
