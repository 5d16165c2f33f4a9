import type { CollectionName } from './backup';

type RecordLocation = {
  collection: CollectionName;
  /** Zero-based index in `collection`. */
  index: number;
};

/** Why a file cannot be imported. A `field` is a path of JSON keys, such as `stones[2].runeId`. */
export type BackupError =
  | { kind: 'empty' }
  | { kind: 'tooLarge'; byteCount: number }
  | { kind: 'notUtf8' }
  /** The file starts as a JSON object, and is truncated or has a syntax error. */
  | { kind: 'malformedJson' }
  /** The file is text, but not a JSON object with `version` and `readings`. */
  | { kind: 'foreign' }
  | { kind: 'newerVersion'; version: number }
  /** A top-level key or a setting is missing or invalid. */
  | { kind: 'invalidField'; field: string }
  /** `field` is null when the record is not an object. */
  | ({ kind: 'invalidRecord'; field: string | null } & RecordLocation)
  | ({ kind: 'duplicateId'; id: string } & RecordLocation)
  /** `field` holds `id`, which is not the id of a record that it can refer to. */
  | ({ kind: 'missingReference'; field: string; id: string } & RecordLocation);
