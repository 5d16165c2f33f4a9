import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, CONSTRAINED_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';
import { useHaptics } from './useHaptics';

type Props<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  isDisabled = false,
}: Props<Value>): ReactNode {
  const playHaptic = useHaptics();

  function selectValue(value: Value): void {
    playHaptic('selection');
    onChange(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-full bg-surfaceMuted p-0.5 ${isDisabled ? 'opacity-50' : ''}`}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const stateClass = isSelected ? 'border-textMuted bg-surface' : 'border-transparent';
        return (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-full border px-1.5 py-1 ${stateClass}`}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
