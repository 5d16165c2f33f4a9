import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = {
  /** From 0 to 1. */
  fraction: number;
};

/** It is decorative: its parent provides the accessible name and value. */
export function ProgressBar({ fraction }: Props): ReactNode {
  return (
    <View className="h-1 overflow-hidden rounded-full bg-border">
      <View className="h-full rounded-full bg-accent" style={{ width: `${100 * fraction}%` }} />
    </View>
  );
}
