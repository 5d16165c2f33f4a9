import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/metrics';

/** Returns the width between the gutters of a screen. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}

/** Returns the content width divided by the system font scale, to choose a layout that fits text. */
export function useFontRelativeWidth(): number {
  return useContentWidth() / useWindowDimensions().fontScale;
}
