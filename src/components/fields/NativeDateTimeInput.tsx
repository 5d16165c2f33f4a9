import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { toLocalDate, toUtcNoon, type LocalDate } from '@/domain/localDate';
import { useLocaleTag } from '@/i18n/useLocaleTag';
import { useDateFormatter } from '@/state/useDateFormatter';
import { useAppColorScheme, useThemeColors } from '@/theme/themeContext';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { DateTimeInputProps } from './dateTimeInput';

// The picker exchanges instants. With UTC on both sides, the device's offset never applies.
const PICKER_TIME_ZONE = 'UTC';

// The time picker ignores the date part of its value.
const TIME_PICKER_DATE = '2000-01-01';

function toUtcInstant(localDate: LocalDate, time: string): Date {
  return new Date(`${localDate}T${time}:00Z`);
}

function toUtcTime(instant: Date): string {
  return instant.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

/** The system picker: inline on iOS, and a button that opens a dialog on Android. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const colors = useThemeColors();
  const colorScheme = useAppColorScheme();
  const localeTag = useLocaleTag();
  const formatDate = useDateFormatter();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;

  // Android's calendar applies the limits in the device's time zone, and can offer one more day.
  function toClampedDate(instant: Date): LocalDate {
    const localDate = toLocalDate(instant, PICKER_TIME_ZONE);
    if (minimumDate !== undefined && localDate < minimumDate) return minimumDate;
    if (maximumDate !== undefined && localDate > maximumDate) return maximumDate;
    return localDate;
  }

  const pickerProps = {
    mode,
    timeZoneName: PICKER_TIME_ZONE,
    value: mode === 'date' ? toUtcNoon(value) : toUtcInstant(TIME_PICKER_DATE, value),
    minimumDate: minimumDate === undefined ? undefined : toUtcInstant(minimumDate, '00:00'),
    maximumDate: maximumDate === undefined ? undefined : toUtcInstant(maximumDate, '23:59'),
    onValueChange: (_event: unknown, instant: Date): void =>
      onChange(mode === 'date' ? toClampedDate(instant) : toUtcTime(instant)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        locale={localeTag}
        accentColor={colors.accent}
        themeVariant={colorScheme}
      />
    );
  }

  const timeFormatter = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
    timeZone: PICKER_TIME_ZONE,
  });
  const valueText =
    mode === 'date' ? formatDate(value, 'dayMonthYear') : timeFormatter.format(pickerProps.value);

  return (
    <Touchable
      label={`${label}, ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      className="min-h-11 justify-center rounded-xl bg-surfaceMuted px-3"
    >
      <AppText>{valueText}</AppText>
    </Touchable>
  );
}
