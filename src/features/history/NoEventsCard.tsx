import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { goToTab } from '@/components/navigation';
import { RuneStone } from '@/components/runes/RuneStone';
import type { HistoryDay } from '@/domain/history';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/state/storeHooks';

type Props = {
  day: HistoryDay;
};

function classifyDate(localDate: LocalDate, today: LocalDate): 'past' | 'today' | 'future' {
  if (localDate === today) return 'today';
  return localDate < today ? 'past' : 'future';
}

export function NoEventsCard({ day }: Props): ReactNode {
  const { t } = useTranslation();
  const dateKind = classifyDate(day.localDate, useToday());

  return (
    <Card className="items-center gap-1 py-5">
      {day.dailyRune === null && <RuneStone runeId={null} width={44} />}
      <AppText variant="cardTitle" className="text-center">
        {t(`history.noEvents.${dateKind}.title`)}
      </AppText>
      <AppText variant="caption" color="textMuted" className="text-center">
        {t(`history.noEvents.${dateKind}.message`)}
      </AppText>
      {dateKind === 'today' && (
        <Button
          variant="tonal"
          label={t('cast.start')}
          onPress={() => goToTab('/cast')}
          className="mt-2"
        />
      )}
    </Card>
  );
}
