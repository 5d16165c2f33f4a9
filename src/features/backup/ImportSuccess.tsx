import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToTab } from '@/components/navigation';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useAnnouncement } from '@/components/useAnnouncement';

type Props = {
  readingCount: number;
};

export function ImportSuccess({ readingCount }: Props): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('backup.import.imported.title'));

  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />}>
      <EmptyState
        runeId="wunjo"
        title={t('backup.import.imported.title')}
        message={t('backup.import.imported.message', { count: readingCount })}
        action={{ label: t('backup.import.imported.action'), onPress: () => goToTab('/journal') }}
      />
    </Screen>
  );
}
