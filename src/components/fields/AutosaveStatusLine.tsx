import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Autosave } from '@/state/useAutosave';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { FieldError } from './FieldError';

type Props = {
  autosave: Autosave;
};

export function AutosaveStatusLine({ autosave }: Props): ReactNode {
  const { t } = useTranslation();
  const { status, excessLength, finishEditing } = autosave;

  if (excessLength > 0)
    return <FieldError message={t('common.tooLong', { count: excessLength })} />;
  if (status === 'unchanged') return null;
  if (status === 'failed') {
    return (
      <View className="flex-row items-center justify-between gap-2">
        <FieldError message={t('common.textSaveFailed')} />
        <Button variant="text" label={t('common.retry')} onPress={() => void finishEditing()} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center justify-end gap-1">
      {status === 'saved' && <Icon name="check" size={15} />}
      <AppText variant="caption" color="textMuted">
        {status === 'saved' ? t('common.saved') : t('common.saving')}
      </AppText>
    </View>
  );
}
