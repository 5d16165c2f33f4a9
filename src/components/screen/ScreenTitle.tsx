import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '../AppText';

type Props = {
  overline: string;
  /** Short text at the end of the overline's line. */
  detail?: string;
  title: string;
  /** The last word of the title, set in italics. */
  emphasis?: string;
};

export function ScreenTitle({ overline, detail, title, emphasis }: Props): ReactNode {
  return (
    <View className="pt-4">
      <View className="min-h-[18px] flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="overline" color="accent" className="shrink">
          {overline}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        )}
      </View>
      <AppText role="heading" variant="title">
        {title}
        {emphasis !== undefined && (
          <Text className="font-serif-italic text-accent"> {emphasis}</Text>
        )}
      </AppText>
    </View>
  );
}
