import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type Props = {
  title: string;
  /** Short text at the end of the title's line. */
  detail?: string;
  children: ReactNode;
};

export function Section({ title, detail, children }: Props): ReactNode {
  return (
    <View className="mt-1 gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="section" className="shrink">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
