import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { useSettings } from '@/state/storeHooks';

const HAPTICS_BY_INTENT = {
  selection: () => selectionAsync(),
  stoneRevealed: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  rejection: () => notificationAsync(NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function useHaptics(): (intent: keyof typeof HAPTICS_BY_INTENT) => void {
  const { hapticsEnabled } = useSettings();
  return (intent) => {
    // A device without a haptic engine rejects. The action that asked for feedback is unaffected.
    if (hapticsEnabled) HAPTICS_BY_INTENT[intent]().catch(() => undefined);
  };
}
