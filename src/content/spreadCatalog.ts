import type { Spread, SpreadId } from '@/domain/spread';

import { spreadSchema } from './schemas';
import spreadsJson from './spreads.json';

export const SPREADS: readonly Spread[] = spreadSchema.array().parse(spreadsJson);

export function getSpread(spreadId: SpreadId): Spread {
  const spread = SPREADS.find(({ id }) => id === spreadId);
  if (spread === undefined) throw new Error(`spreads.json has no entry for spreadId "${spreadId}"`);
  return spread;
}
