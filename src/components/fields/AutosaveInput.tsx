import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Autosave } from '@/state/useAutosave';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { AutosaveStatusLine } from './AutosaveStatusLine';
import { LeaveGuard } from '../overlays/LeaveGuard';

export type AutosaveInputAppearance = Pick<
  AppTextInputProps,
  'label' | 'placeholder' | 'autoFocus' | 'minLineCount' | 'className'
>;

type Props = AutosaveInputAppearance & {
  autosave: Autosave;
};

/** The view of `useAutosave`. Use `AutosaveField` unless the parent needs the autosave state. */
export function AutosaveInput({ autosave, ...inputProps }: Props): ReactNode {
  const { t } = useTranslation();
  const isTooLong = autosave.excessLength > 0;

  return (
    <View className="gap-1">
      <AppTextInput
        multiline
        value={autosave.text}
        onChangeText={autosave.changeText}
        onBlur={() => void autosave.finishEditing()}
        {...inputProps}
      />
      <AutosaveStatusLine autosave={autosave} />
      {(isTooLong || autosave.status === 'failed') && (
        <LeaveGuard
          message={isTooLong ? t('common.leave.tooLong') : t('common.leave.saveFailed')}
        />
      )}
    </View>
  );
}
