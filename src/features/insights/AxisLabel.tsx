import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';

/** A month's column is about 14 points wide on a small phone, which a larger initial overflows. */
const MAX_AXIS_FONT_SCALE = 1.2;

type Props = {
  className?: string;
  children: ReactNode;
};

export function AxisLabel({ className, children }: Props): ReactNode {
  return (
    <AppText
      variant="label"
      color="textMuted"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      className={className}
    >
      {children}
    </AppText>
  );
}
