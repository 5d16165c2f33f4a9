import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RuneStone } from '@/components/runes/RuneStone';
import { NotFoundScreen } from '@/components/screen/NotFoundScreen';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getRune } from '@/content/runeCatalog';
import { isRuneId, type RuneId } from '@/domain/rune';
import { useLanguage } from '@/i18n/useLanguage';

import { DailyNoteList } from './DailyNoteList';
import { RuneReadingList } from './RuneReadingList';
import { useRuneReadingCount } from './useRuneReadingCount';

const LIST_IDS = ['readings', 'dailyNotes'] as const;

export function RuneJournalScreen(): ReactNode {
  const { t } = useTranslation();
  const { runeId } = useLocalSearchParams();
  const [listId, setListId] = useState<(typeof LIST_IDS)[number]>('readings');
  if (!isRuneId(runeId)) return <NotFoundScreen />;

  const header = (
    <>
      <RuneSummary runeId={runeId} />
      <SegmentedControl
        label={t('journal.rune.title')}
        values={LIST_IDS}
        selectedValue={listId}
        getLabel={(value) => t(`journal.rune.lists.${value}`)}
        onChange={setListId}
      />
    </>
  );

  return (
    <ScreenFrame>
      <ScreenHeader title={t('journal.rune.title')} />
      {listId === 'readings' ? (
        <RuneReadingList runeId={runeId} header={header} />
      ) : (
        <DailyNoteList runeId={runeId} header={header} />
      )}
    </ScreenFrame>
  );
}

function RuneSummary({ runeId }: { runeId: RuneId }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const readingCount = useRuneReadingCount(runeId);
  const { names, keywords } = getRune(runeId);

  return (
    <Card variant="hero" className="flex-row items-center gap-5 px-5">
      <RuneStone runeId={runeId} width={66} />
      <View className="flex-1">
        <AppText variant="overline" color="heroAccent">
          {keywords[0][language]}
        </AppText>
        <AppText role="heading" variant="headline" color="onHero">
          {names[language]}
        </AppText>
        <AppText variant="caption" color="onHeroMuted" className="min-h-[18px]">
          {readingCount !== undefined && t('journal.readingCount', { count: readingCount })}
        </AppText>
      </View>
    </Card>
  );
}
