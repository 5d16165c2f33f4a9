import { getSpread } from '@/content/spreadCatalog';
import type { Reading } from '@/domain/reading';

export const CAST_STEPS = ['question', 'mode', 'stones', 'results'] as const;

export type CastStep = (typeof CAST_STEPS)[number];

export type CastStepProps = {
  draft: Reading;
  goToStep: (step: CastStep) => void;
};

/** Returns the step at which `draft` opens. */
export function getInitialStep({ spreadId, stones }: Reading): CastStep {
  if (stones.length === 0) return 'question';
  return stones.length < getSpread(spreadId).positionCount ? 'stones' : 'results';
}
