import type { LocalizedText } from '@/domain/language';
import { getOrientation, type OrientedRune, type RuneId } from '@/domain/rune';
import type { PositionTheme } from '@/domain/spread';

import { INTERPRETATION_FILES } from './interpretations';
import { getRune } from './runeCatalog';
import { interpretationSchema, type Interpretation } from './schemas';

export type StoneInterpretation = {
  text: LocalizedText;
  /** Null when `text` is the fallback. */
  prompt: LocalizedText | null;
};

const interpretationsByRuneId = new Map<RuneId, Interpretation[]>();

/** Parses the file of `runeId` on first use. */
export function listInterpretations(runeId: RuneId): Interpretation[] {
  const interpretations =
    interpretationsByRuneId.get(runeId) ??
    interpretationSchema.array().parse(INTERPRETATION_FILES[runeId]);
  interpretationsByRuneId.set(runeId, interpretations);
  return interpretations;
}

/** Looks up the text for a stone in `candidates`, and falls back to the rune's modern text. */
export function getInterpretation(
  stone: OrientedRune,
  positionTheme: PositionTheme,
  candidates: readonly Interpretation[] = listInterpretations(stone.runeId),
): StoneInterpretation {
  const interpretation = candidates.find(
    (candidate) =>
      candidate.positionTheme === positionTheme && candidate.orientation === getOrientation(stone),
  );
  return interpretation ?? { text: getRune(stone.runeId).modernText, prompt: null };
}
