import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { getReadingPath, getComparisonPath } from '@/components/navigation';
import { useStoneLabels } from '@/components/runes/useStoneLabels';
import { getPractice } from '@/content/practiceCatalog';
import { getReadingTitle } from '@/content/readingTitle';
import { getSpread } from '@/content/spreadCatalog';
import type { ActivityType } from '@/domain/activity';
import type { HistoryEvent } from '@/domain/history';
import { useLanguage } from '@/i18n/useLanguage';

const ICONS_BY_TYPE: Record<ActivityType, IconName> = {
  cast: 'dots-triangle',
  journal_edit: 'feather',
  review: 'cards-outline',
  practice: 'compass-outline',
  compare: 'compare-horizontal',
};

type RowContent = {
  title: string;
  subtitle: string | undefined;
  path: string;
};

type Props = {
  event: HistoryEvent;
};

export function HistoryEventRow({ event }: Props): ReactNode {
  const { title, subtitle, path } = useRowContent(event);
  return (
    <ListRow
      leading={<IconCircle icon={ICONS_BY_TYPE[event.type]} />}
      title={title}
      subtitle={subtitle}
      maxLineCount={2}
      onPress={() => router.navigate(path)}
    />
  );
}

function useRowContent(event: HistoryEvent): RowContent {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getStoneName } = useStoneLabels();

  switch (event.type) {
    case 'cast': {
      const { id, spreadId, stones } = event.reading;
      return {
        title: t('history.events.cast', { spreadName: getSpread(spreadId).names[language] }),
        subtitle: stones.map(getStoneName).join(', '),
        path: getReadingPath(id),
      };
    }
    case 'journal_edit':
      return {
        title: t('history.events.journalEdit'),
        subtitle: getReadingTitle(event.reading, language),
        path: getReadingPath(event.reading.id),
      };
    case 'review':
      return {
        title: t('history.events.review'),
        subtitle:
          event.session === null ? undefined : t('history.events.reviewResult', event.session),
        path: '/review',
      };
    case 'practice':
      return {
        title:
          event.stepIndex === null
            ? t('history.events.practice')
            : t('history.events.practiceStep', { stepNumber: event.stepIndex + 1 }),
        subtitle: getPractice(event.practiceId).names[language],
        path: `/practices/${event.practiceId}`,
      };
    case 'compare':
      return {
        title: t('history.events.compare'),
        subtitle: event.readings.map((reading) => getReadingTitle(reading, language)).join(' · '),
        path: getComparisonPath(event.comparisonId),
      };
  }
}
