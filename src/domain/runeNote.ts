import type { Timestamp } from './localDate';
import type { RuneId } from './rune';

/** The user's own meaning for a rune. */
export type RuneNote = {
  runeId: RuneId;
  text: string;
  updatedAt: Timestamp;
};
