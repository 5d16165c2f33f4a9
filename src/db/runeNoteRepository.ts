import type { RuneId } from '@/domain/rune';
import type { RuneNote } from '@/domain/runeNote';
import type { WriteContext } from '@/domain/writeContext';

import type { SqlExecutor } from './sqlExecutor';

export function listRuneNotes(executor: SqlExecutor): Promise<RuneNote[]> {
  return executor.getAllAsync<RuneNote>(
    'SELECT rune_id AS runeId, text, updated_at AS updatedAt FROM rune_notes ORDER BY rowid',
    [],
  );
}

/** Stores the note of `runeId`. A null `text` deletes it. */
export async function saveRuneNote(
  executor: SqlExecutor,
  { runeId, text }: { runeId: RuneId; text: string | null },
  context: WriteContext,
): Promise<void> {
  if (text === null) {
    await executor.runAsync('DELETE FROM rune_notes WHERE rune_id = ?', [runeId]);
    return;
  }
  await executor.runAsync(
    `INSERT INTO rune_notes (rune_id, text, updated_at) VALUES (?, ?, ?)
     ON CONFLICT (rune_id) DO UPDATE SET text = excluded.text, updated_at = excluded.updated_at`,
    [runeId, text, context.timestamp],
  );
}
