import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '../services';

// `getRandomValues` is always native. `getRandomBytes` uses `Math.random` in development builds.
function getRandomUint32(): number {
  const bytes = getRandomValues(new Uint8Array(Uint32Array.BYTES_PER_ELEMENT));
  return new DataView(bytes.buffer).getUint32(0);
}

export const deviceRandomSource: RandomSource = {
  getRandomUint32,
  createUuid: randomUUID,
};
