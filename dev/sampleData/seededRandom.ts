import type { RandomUint32Generator } from '@/domain/draw';

const UINT32_VALUE_COUNT = 2 ** 32;

/**
 * Returns a deterministic generator: a counter that steps by the golden ratio, hashed by the
 * MurmurHash3 finalizer (SplitMix32). It is not cryptographically secure.
 */
export function createSeededUint32Generator(seed: number): RandomUint32Generator {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return (hash ^ (hash >>> 16)) >>> 0;
  };
}

/** Returns an integer from `min` to `max`, both included. */
export function pickInteger(
  min: number,
  max: number,
  getRandomUint32: RandomUint32Generator,
): number {
  return min + (getRandomUint32() % (max - min + 1));
}

/** Returns true with `probability`, from 0 to 1. */
export function pickBoolean(probability: number, getRandomUint32: RandomUint32Generator): boolean {
  return getRandomUint32() < probability * UINT32_VALUE_COUNT;
}

/** Returns an id in the format of a version 4 UUID. */
export function generateUuid(getRandomUint32: RandomUint32Generator): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x{1,8}/g, (placeholder) =>
    getRandomUint32().toString(16).padStart(8, '0').slice(0, placeholder.length),
  );
}
