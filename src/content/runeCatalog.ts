import type { LocalizedText } from '@/domain/language';
import { getOrientation, RUNE_IDS, type OrientedRune, type RuneId } from '@/domain/rune';

import { RUNE_FILES } from './runes';
import { runeSchema, type Rune } from './schemas';

const runesById = new Map<RuneId, Rune>();

/** Parses the file of `runeId` on first use, so that startup does not parse all of them. */
export function getRune(runeId: RuneId): Rune {
  const rune = runesById.get(runeId) ?? runeSchema.parse(RUNE_FILES[runeId]);
  runesById.set(runeId, rune);
  return rune;
}

export function listRunes(): Rune[] {
  return RUNE_IDS.map(getRune);
}

export function getDailyReflection(orientedRune: OrientedRune): LocalizedText {
  const { dailyReflection } = getRune(orientedRune.runeId);
  return dailyReflection[getOrientation(orientedRune)] ?? dailyReflection.upright;
}
