import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button, type ButtonAction } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ErrorState } from '@/components/states/ErrorState';

import { describeImportFailure, type ImportFailure } from './importFailure';

type Props = {
  failure: ImportFailure;
  action: ButtonAction;
  onCancel: () => void;
};

export function ImportError({ failure, action, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={
        <View className="items-center gap-1">
          <Badge icon="check" label={t('backup.import.unchanged')} />
          <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
        </View>
      }
    >
      <ErrorState
        title={t(`backup.errors.titles.${failure.kind}`)}
        message={describeImportFailure(failure, t)}
        action={action}
      />
    </Screen>
  );
}
