import { createElement, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { DateTimeInputContext, type DateTimeInputProps } from './dateTimeInput';

/** A row with a label and a date or time input. */
export function DateTimeField(props: DateTimeInputProps): ReactNode {
  const inputComponent = useContext(DateTimeInputContext);
  if (inputComponent === null)
    throw new Error('DateTimeField was rendered outside DateTimeInputContext');

  return (
    <View className="min-h-[52px] flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText variant="bodyStrong">{props.label}</AppText>
      {createElement(inputComponent, props)}
    </View>
  );
}
