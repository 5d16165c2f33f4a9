import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { useAppColorScheme, useThemeColors } from '@/theme/themeContext';

import { MAX_FONT_SCALE } from '../AppText';

const MULTILINE_LINE_HEIGHT = 25;

// A line height on a single-line input misaligns its text on iOS.
const VARIANT_CLASSES = {
  singleLine: 'font-sans text-[15px]',
  multiline: 'font-serif text-[16px] leading-[25px]',
};

export type AppTextInputProps = TextInputProps & {
  /** The accessible name. */
  label: string;
  /** The height of an empty multiline input, in lines. */
  minLineCount?: number;
};

/** A themed input with no frame. With `multiline`, it grows with its text and the screen scrolls. */
export function AppTextInput({
  label,
  multiline = false,
  minLineCount = 1,
  className = '',
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useThemeColors();
  const colorScheme = useAppColorScheme();
  const variantClass = multiline ? VARIANT_CLASSES.multiline : VARIANT_CLASSES.singleLine;

  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      scrollEnabled={!multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={{ minHeight: Math.max(MIN_TARGET_SIZE, minLineCount * MULTILINE_LINE_HEIGHT) }}
      className={`p-0 text-text ${variantClass} ${className}`}
      {...inputProps}
    />
  );
}
