import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { CARD_CLASSES } from '@/components/Card';
import { goToTab } from '@/components/navigation';
import { PagedList } from '@/components/screen/PagedList';
import { EmptyState } from '@/components/states/EmptyState';
import { Touchable } from '@/components/Touchable';
import { listDailyNotePage } from '@/db/dailyRuneRepository';
import type { DailyRune } from '@/domain/dailyRune';
import type { LocalDate } from '@/domain/localDate';
import { getOrientation, type RuneId } from '@/domain/rune';
import { useDateFormatter } from '@/state/useDateFormatter';
import { usePagedQuery } from '@/state/usePagedQuery';

type Props = {
  runeId: RuneId;
  header: ReactNode;
};

export function DailyNoteList({ runeId, header }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const query = usePagedQuery<DailyRune, LocalDate>(['dailyNotes', runeId], (executor, cursor) =>
    listDailyNotePage(executor, runeId, cursor),
  );

  function renderDailyNote(dailyRune: DailyRune): ReactNode {
    const { localDate, note } = dailyRune;
    const overline = `${formatDate(localDate, 'weekdayDayMonth')} · ${t(`runes.orientations.${getOrientation(dailyRune)}`)}`;
    return (
      <Touchable
        label={`${overline}, ${note}`}
        onPress={() => router.navigate({ pathname: '/history', params: { date: localDate } })}
        className={`gap-1 p-4 ${CARD_CLASSES.surface}`}
      >
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText variant="content">{note}</AppText>
      </Touchable>
    );
  }

  return (
    <PagedList
      query={query}
      header={header}
      getKey={({ localDate }) => localDate}
      renderItem={renderDailyNote}
      emptyState={
        <EmptyState
          runeId={null}
          title={t('journal.rune.noDailyNotes.title')}
          message={t('journal.rune.noDailyNotes.message')}
          action={{ label: t('common.goToToday'), onPress: () => goToTab('/') }}
        />
      }
    />
  );
}
