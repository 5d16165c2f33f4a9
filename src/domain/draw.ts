import { isReversible, RUNE_IDS, type OrientedRune, type RuneId } from './rune';

const UINT32_VALUE_COUNT = 2 ** 32;

/** Returns a uniformly distributed integer from 0 to 2^32 - 1. */
export type RandomUint32Generator = () => number;

type DrawOptions = {
  excludedRuneIds: readonly RuneId[];
  reversalsEnabled: boolean;
};

/** Picks one of `items` uniformly. Rejection sampling removes the modulo bias. */
export function pickRandomItem<Item>(
  items: readonly Item[],
  getRandomUint32: RandomUint32Generator,
): Item {
  const rejectionThreshold = UINT32_VALUE_COUNT - (UINT32_VALUE_COUNT % items.length);
  let sample = getRandomUint32();
  while (sample >= rejectionThreshold) sample = getRandomUint32();

  const item = items[sample % items.length];
  if (item === undefined)
    throw new RangeError(`no item for sample ${sample} (items.length ${items.length})`);
  return item;
}

/** Draws a rune that is not in `excludedRuneIds`. A reversible rune is reversed half of the time. */
export function drawRune(
  getRandomUint32: RandomUint32Generator,
  { excludedRuneIds, reversalsEnabled }: DrawOptions,
): OrientedRune {
  const candidateRuneIds = RUNE_IDS.filter((runeId) => !excludedRuneIds.includes(runeId));
  const runeId = pickRandomItem(candidateRuneIds, getRandomUint32);
  const canBeReversed = reversalsEnabled && isReversible(runeId);
  return { runeId, reversed: canBeReversed && pickRandomItem([false, true], getRandomUint32) };
}
