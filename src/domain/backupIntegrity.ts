import type { ActivityType } from './activity';
import type { CollectionName, JournalData } from './backup';
import type { BackupError } from './backupError';
import { PRACTICE_IDS } from './practice';

/** Returns the first violation of a rule that spans several records of `data`, or null. */
export function findIntegrityError(data: JournalData): BackupError | null {
  return findDuplicateId(data) ?? findSecondDraft(data) ?? findMissingReference(data);
}

function getId(record: { id: string }): string {
  return record.id;
}

function findDuplicateId(data: JournalData): BackupError | null {
  return (
    findDuplicateKey('readings', data.readings, getId) ??
    findDuplicateKey('followUps', data.followUps, getId) ??
    findDuplicateKey('reviewItems', data.reviewItems, (item) => `${item.runeId}/${item.facet}`) ??
    findDuplicateKey('practiceProgress', data.practiceProgress, ({ practiceId }) => practiceId) ??
    findDuplicateKey('comparisons', data.comparisons, getId) ??
    findDuplicateKey('activity', data.activity, getId) ??
    findDuplicateKey('dailyRunes', data.dailyRunes ?? [], ({ localDate }) => localDate) ??
    findDuplicateKey('runeNotes', data.runeNotes ?? [], ({ runeId }) => runeId) ??
    findDuplicateKey('reviewSessions', data.reviewSessions ?? [], getId)
  );
}

function findDuplicateKey<Item>(
  collection: CollectionName,
  records: readonly Item[],
  getKey: (record: Item) => string,
): BackupError | null {
  const seenKeys = new Set<string>();
  for (const [index, key] of records.map(getKey).entries()) {
    if (seenKeys.has(key)) return { kind: 'duplicateId', collection, index, id: key };
    seenKeys.add(key);
  }
  return null;
}

function findSecondDraft({ readings }: JournalData): BackupError | null {
  const [, secondDraft] = readings.filter((reading) => reading.status === 'in_progress');
  if (secondDraft === undefined) return null;
  const index = readings.indexOf(secondDraft);
  return { kind: 'invalidRecord', collection: 'readings', index, field: 'status' };
}

function findMissingReference(data: JournalData): BackupError | null {
  const { readings, followUps, comparisons, activity } = data;
  const readingIds = new Set(readings.map(getId));
  const savedReadingIds = new Set(readings.filter(({ status }) => status === 'saved').map(getId));
  const targetIdsByActivityType: Record<ActivityType, ReadonlySet<string> | null> = {
    cast: readingIds,
    journal_edit: readingIds,
    // `reviewSessions` is optional, so a review event may be stored and exported without a session.
    review: null,
    practice: new Set(PRACTICE_IDS),
    compare: new Set(comparisons.map(getId)),
  };
  return (
    findInvalidReference('followUps', followUps, 'readingId', () => readingIds) ??
    findInvalidReference('comparisons', comparisons, 'readingAId', () => savedReadingIds) ??
    findInvalidReference('comparisons', comparisons, 'readingBId', () => savedReadingIds) ??
    findInvalidReference('activity', activity, 'refId', ({ type }) => targetIdsByActivityType[type])
  );
}

/** `getTargetIds` returns the ids that `field` of a record may hold, or null for any id. */
function findInvalidReference<Field extends string, Item extends Record<Field, string>>(
  collection: CollectionName,
  records: readonly Item[],
  field: Field,
  getTargetIds: (record: Item) => ReadonlySet<string> | null,
): BackupError | null {
  for (const [index, record] of records.entries()) {
    const targetIds = getTargetIds(record);
    if (targetIds !== null && !targetIds.has(record[field])) {
      return { kind: 'missingReference', collection, index, field, id: record[field] };
    }
  }
  return null;
}
