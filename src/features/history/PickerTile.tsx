import type { ComponentProps, ReactNode } from 'react';

import { AppText, CONSTRAINED_FONT_SCALE } from '@/components/AppText';

import { CalendarTile } from './CalendarTile';

type Props = Omit<ComponentProps<typeof CalendarTile>, 'className' | 'children'> & {
  text: string;
};

/** A year or a month in a wrapping row of four. */
export function PickerTile({ text, ...tileProps }: Props): ReactNode {
  return (
    <CalendarTile {...tileProps} className="w-1/4">
      <AppText
        variant={tileProps.isSelected ? 'bodyStrong' : 'body'}
        color={tileProps.isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      >
        {text}
      </AppText>
    </CalendarTile>
  );
}
