import type { ChangeEvent, ReactNode } from 'react';

import type { DateTimeInputProps } from '@/components/fields/dateTimeInput';
import { FONT_FAMILIES, MIN_TARGET_SIZE } from '@/theme/metrics';
import { useAppColorScheme, useThemeColors } from '@/theme/themeContext';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const colors = useThemeColors();
  const colorScheme = useAppColorScheme();

  // A native picker cannot produce an empty or out-of-range value.
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      style={{
        minHeight: MIN_TARGET_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: `15px ${FONT_FAMILIES.sans}`,
        color: colors.text,
        backgroundColor: colors.surfaceMuted,
        colorScheme,
      }}
    />
  );
}
