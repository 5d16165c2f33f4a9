import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RuneRing } from '@/components/runes/RuneRing';
import { useToday } from '@/state/storeHooks';
import { useDateFormatter } from '@/state/useDateFormatter';

import { useLastExportDate } from './useLastExportDate';

export function LastExportCard(): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const today = useToday();
  const lastExportDate = useLastExportDate();

  function describeLastExport(): string {
    if (lastExportDate === null) return t('backup.status.never');
    if (lastExportDate === today) return t('backup.status.today');
    return formatDate(lastExportDate, 'dayMonth');
  }

  return (
    <Card variant="hero" className="items-center py-5">
      <RuneRing runeId="fehu" reversed={false} diameter={132} />
      <AppText variant="overline" color="heroAccent" className="mt-3.5 text-center">
        {t('backup.status.lastExport')}
      </AppText>
      <AppText variant="headline" color="onHero" className="text-center">
        {describeLastExport()}
      </AppText>
      <AppText variant="caption" color="onHeroMuted" className="mt-2 max-w-[300px] text-center">
        {t('backup.status.explanation')}
      </AppText>
    </Card>
  );
}
