import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStoneLabels } from '@/components/runes/useStoneLabels';
import { useHaptics } from '@/components/useHaptics';
import type { Stone } from '@/domain/reading';
import { getPosition, type Spread } from '@/domain/spread';
import { STONE_REVEAL_DURATION_MS } from '@/theme/metrics';

/**
 * Returns the stone that was just appended to `stones` for as long as its animation runs. When
 * the animation ends, it plays a haptic and announces the stone.
 */
export function useStoneReveal(spread: Spread, stones: readonly Stone[]): Stone | undefined {
  const playHaptic = useHaptics();
  const { describePosition } = useStoneLabels();
  const [revealedCount, setRevealedCount] = useState(stones.length);
  const revealingStone = stones[revealedCount];

  const finishReveal = useEffectEvent((stone: Stone) => {
    playHaptic('stoneRevealed');
    AccessibilityInfo.announceForAccessibility(
      describePosition(getPosition(spread, stone.positionIndex), stone),
    );
    setRevealedCount(revealedCount + 1);
  });

  useEffect(() => {
    if (revealingStone === undefined) return undefined;
    const timer = setTimeout(() => finishReveal(revealingStone), STONE_REVEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [revealingStone]);

  return revealingStone;
}
