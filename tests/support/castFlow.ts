import { STONE_REVEAL_DURATION_MS } from '@/theme/metrics';

import { advanceTime, pressButton } from './testApp';

/** Skips the question of the open cast, then presses the button named `modeName`. */
export async function selectCastMode(modeName: RegExp) {
  await pressButton('Continue without a question');
  await pressButton(modeName);
}

/** Draws one stone for each of `ordinals`, such as "first", and waits for its reveal. */
export async function drawStones(...ordinals: string[]) {
  for (const ordinal of ordinals) {
    await pressButton(`Draw the ${ordinal} stone`);
    await advanceTime(STONE_REVEAL_DURATION_MS);
  }
}

export async function saveCast() {
  await pressButton('Read the stones');
  await pressButton('Save to journal');
}
