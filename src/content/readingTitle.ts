import type { Language } from '@/domain/language';
import type { Reading } from '@/domain/reading';
import { preventBreakBeforePunctuation } from '@/domain/text';

import { getRune } from './runeCatalog';

/** Returns the question of `reading`, or the names of its runes when it has none. */
export function getReadingTitle({ question, stones }: Reading, language: Language): string {
  if (question !== null) return preventBreakBeforePunctuation(question);
  return stones.map(({ runeId }) => getRune(runeId).names[language]).join(', ');
}
