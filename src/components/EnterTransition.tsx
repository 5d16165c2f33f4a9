import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ENTER_DURATION_MS } from '@/theme/metrics';

type Props = {
  /** How far below its position the content starts. Reduced motion keeps only the fade. */
  slideDistance?: number;
  style?: ViewStyle;
  children: ReactNode;
};

/** Fades `children` in when it mounts. */
export function EnterTransition({ slideDistance = 0, style, children }: Props): ReactNode {
  const distance = useReducedMotion() ? 0 : slideDistance;
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: ENTER_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
