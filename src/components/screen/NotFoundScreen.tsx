import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goToTab } from '../navigation';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { EmptyState } from '../states/EmptyState';

/** The screen for an unknown route, and for an unknown id in a known route. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        runeId="raidho"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goToToday'), onPress: () => goToTab('/') }}
      />
    </Screen>
  );
}
