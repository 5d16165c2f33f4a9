import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { OrientedRune } from '@/domain/rune';
import { STONE_REVEAL_DURATION_MS } from '@/theme/metrics';

import { RuneStone } from './RuneStone';

// The keyframes are: at rest, lifted, edge-on, face up, at rest.
const KEYFRAMES = [0, 0.2, 0.5, 0.8, 1];
const EDGE_ON_PROGRESS = 0.5;
const LIFT_RATIOS = [0, -0.16, -0.24, -0.14, 0];
const SCALES = [1, 1.08, 1.14, 1.08, 1];
const WIDTH_RATIOS = [1, 0.95, 0.22, 0.95, 1];

type Props = OrientedRune & {
  width: number;
};

/** A stone that lifts, turns face up and settles when it mounts. Reduced motion gets a fade. */
export function RevealedStone({ runeId, reversed, width }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: STONE_REVEAL_DURATION_MS,
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const motionStyle = useAnimatedStyle(() => {
    const motionProgress = isMotionReduced ? 1 : progress.get();
    return {
      transform: [
        { translateY: interpolate(motionProgress, KEYFRAMES, LIFT_RATIOS) * width },
        { scale: interpolate(motionProgress, KEYFRAMES, SCALES) },
        { scaleX: interpolate(motionProgress, KEYFRAMES, WIDTH_RATIOS) },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => {
    const hiddenAtProgress = isMotionReduced ? 1 : EDGE_ON_PROGRESS;
    return { opacity: progress.get() < hiddenAtProgress ? 1 : 0 };
  });
  const faceStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: progress.get() };
    return { opacity: progress.get() < EDGE_ON_PROGRESS ? 0 : 1 };
  });

  return (
    <Animated.View style={motionStyle}>
      <Animated.View style={backStyle}>
        <RuneStone runeId={null} width={width} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
        <RuneStone runeId={runeId} reversed={reversed} width={width} />
      </Animated.View>
    </Animated.View>
  );
}
