import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

/** The badge of a rune that is in both readings. It is decorative. */
export function SharedMark(): ReactNode {
  return (
    <View className="h-4 w-4 items-center justify-center rounded-full border border-hero bg-heroAccent">
      <Icon name="link-variant" size={11} color="hero" />
    </View>
  );
}
