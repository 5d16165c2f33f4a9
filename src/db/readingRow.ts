import type { Reading } from '@/domain/reading';

export type ReadingRow = Omit<Reading, 'stones' | 'tags' | 'revisitDone'> & {
  revisitDone: number;
  stonesJson: string;
  tagsJson: string;
};

/** The select list of a `ReadingRow`. Stones and tags come as JSON, so a page is one statement. */
export const READING_COLUMNS = `
  readings.id,
  readings.created_at AS createdAt,
  readings.updated_at AS updatedAt,
  readings.local_date AS localDate,
  readings.spread_id AS spreadId,
  readings.mode,
  readings.status,
  readings.question,
  readings.reflection,
  readings.revisit_on AS revisitOn,
  readings.revisit_done AS revisitDone,
  (
    SELECT json_group_array(
      json_object(
        'positionIndex', position_index,
        'runeId', rune_id,
        'reversed', json(iif(reversed, 'true', 'false')),
        'note', stones.note
      ) ORDER BY position_index
    )
    FROM stones WHERE stones.reading_id = readings.id
  ) AS stonesJson,
  (
    SELECT json_group_array(label ORDER BY sort_index)
    FROM reading_tags JOIN tags USING (tag_key) WHERE reading_tags.reading_id = readings.id
  ) AS tagsJson`;

export function parseReadingRow({ stonesJson, tagsJson, ...row }: ReadingRow): Reading {
  return {
    ...row,
    revisitDone: row.revisitDone === 1,
    stones: JSON.parse(stonesJson),
    tags: JSON.parse(tagsJson),
  };
}
