import { listRunes } from '@/content/runeCatalog';
import type { AettNumber, RuneId } from '@/domain/rune';

export function listAettRuneIds(aett: AettNumber): RuneId[] {
  return listRunes()
    .filter((rune) => rune.aett === aett)
    .map((rune) => rune.id);
}
