import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { ErrorState } from '@/components/states/ErrorState';

type Props = {
  cause: 'database' | 'newerDatabase' | 'render';
  header?: ReactNode;
  onRetry: () => void;
};

export function FailureScreen({ cause, header, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <ErrorState
        title={t(`startup.failures.${cause}.title`)}
        message={t(`startup.failures.${cause}.message`)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
