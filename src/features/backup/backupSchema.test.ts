import { DEFAULT_SETTINGS } from '@/domain/settings';
import {
  buildActivityEvent,
  buildComparison,
  buildDailyRune,
  buildPracticeProgress,
  buildReviewItem,
  buildReviewSession,
  buildRuneNote,
} from '@tests/support/backupBuilders';
import { parseBackupWith, parseValidBackupWith } from '@tests/support/backupParsing';
import { buildFollowUp, buildReading } from '@tests/support/builders';

const READINGS = [buildReading({ id: 'reading-1' }), buildReading({ id: 'reading-2' })];

const VALID_RECORDS = {
  followUps: buildFollowUp('reading-1', { createdAt: '2027-01-09T23:30:00.000Z' }),
  reviewItems: buildReviewItem({ addedAt: '2027-01-09T23:30:00.000Z' }),
  practiceProgress: buildPracticeProgress(),
  comparisons: buildComparison(),
  activity: buildActivityEvent({ type: 'practice', refId: 'rune-study', stepIndex: 0 }),
  dailyRunes: buildDailyRune({ runeId: 'isa' }),
  runeNotes: buildRuneNote(),
  reviewSessions: buildReviewSession({ totalCount: 6 }),
};

/** Returns the collections of a backup whose only record in `collection` has `field` set to `value`. */
function buildCollections(collection, field, value) {
  return { readings: READINGS, [collection]: [{ ...VALID_RECORDS[collection], [field]: value }] };
}

function parseValidField(collection, field, value) {
  return parseValidBackupWith(buildCollections(collection, field, value))[collection][0][field];
}

describe.each([
  ['absent', undefined],
  ['null', null],
])('an optional value that is %s', (_description, value) => {
  it.each([
    ['followUps', 'localDate', '2027-01-10'],
    ['reviewItems', 'lastResult', null],
    ['reviewItems', 'lastReviewedAt', null],
    ['reviewItems', 'intervalDays', 0],
    ['reviewItems', 'dueDate', '2027-01-10'],
    ['practiceProgress', 'stepAnswers', []],
    ['comparisons', 'note', ''],
    ['activity', 'stepIndex', null],
    ['dailyRunes', 'note', null],
  ])('sets %s.%s to %j', (collection, field, expectedValue) => {
    expect(parseValidField(collection, field, value)).toEqual(expectedValue);
  });

  it.each(['dailyRunes', 'runeNotes', 'reviewSessions'])('leaves %s undefined', (collection) => {
    expect(parseValidBackupWith({ [collection]: value })[collection]).toBeUndefined();
  });

  it.each(['reversalsEnabled', 'hapticsEnabled'])('leaves settings.%s undefined', (name) => {
    const backup = parseValidBackupWith({ settings: { ...DEFAULT_SETTINGS, [name]: value } });

    expect(backup.settings[name]).toBeUndefined();
  });
});

describe('normalization', () => {
  it.each([
    ['followUps', 'text'],
    ['comparisons', 'note'],
    ['dailyRunes', 'note'],
    ['runeNotes', 'text'],
  ])('strips U+0000 from %s.%s', (collection, field) => {
    expect(parseValidField(collection, field, 'be\0fore\0')).toBe('before');
  });

  it('strips U+0000 from step answers', () => {
    expect(parseValidField('practiceProgress', 'stepAnswers', ['be\0fore'])).toEqual(['before']);
  });

  it.each([
    ['followUps', 'createdAt'],
    ['reviewItems', 'addedAt'],
    ['reviewItems', 'lastReviewedAt'],
    ['practiceProgress', 'updatedAt'],
    ['comparisons', 'createdAt'],
    ['runeNotes', 'updatedAt'],
  ])('converts %s.%s to UTC', (collection, field) => {
    expect(parseValidField(collection, field, '2027-01-09T09:41:00+01:00')).toBe(
      '2027-01-09T08:41:00.000Z',
    );
  });

  it('converts a null step answer to an empty string', () => {
    expect(parseValidField('practiceProgress', 'stepAnswers', [null, 'Yes'])).toEqual(['', 'Yes']);
  });

  it('clamps the currentStep of a completed practice to the last step', () => {
    const practiceProgress = [buildPracticeProgress({ completed: true, currentStep: 7 })];

    expect(parseValidBackupWith({ practiceProgress }).practiceProgress[0].currentStep).toBe(6);
  });
});

describe('rejected records', () => {
  it.each([
    ['followUps', 'text', null],
    ['followUps', 'localDate', '2027-02-30'],
    ['reviewItems', 'runeId', 'wyrd'],
    ['reviewItems', 'facet', 'sound'],
    ['reviewItems', 'lastResult', 'almost'],
    ['reviewItems', 'intervalDays', -1],
    ['reviewItems', 'intervalDays', 1.5],
    ['reviewItems', 'intervalDays', 3651],
    ['reviewItems', 'dueDate', '2027-02-30'],
    ['practiceProgress', 'practiceId', 'meditation'],
    ['practiceProgress', 'currentStep', -1],
    ['practiceProgress', 'currentStep', 7],
    ['practiceProgress', 'stepAnswers', Array.from('12345678')],
    ['comparisons', 'id', 'a/b'],
    ['comparisons', 'readingBId', 'reading-1'],
    ['activity', 'type', 'purchase'],
    ['activity', 'localDate', '2027-02-30'],
    ['activity', 'stepIndex', -1],
    ['activity', 'stepIndex', 7],
    ['dailyRunes', 'localDate', '2027-02-30'],
    ['dailyRunes', 'runeId', 'wyrd'],
    ['dailyRunes', 'reversed', true],
    ['runeNotes', 'runeId', 'wyrd'],
    ['reviewSessions', 'knownCount', -1],
    ['reviewSessions', 'knownCount', 7],
  ])('rejects %s.%s of %j', (collection, field, value) => {
    const result = parseBackupWith(buildCollections(collection, field, value));

    expect(result).toEqual({ kind: 'invalidRecord', collection, index: 0, field });
  });

  it('rejects a stepIndex on a cast event', () => {
    const activity = [buildActivityEvent({ type: 'cast', stepIndex: 2 })];

    expect(parseBackupWith({ readings: READINGS, activity })).toMatchObject({
      kind: 'invalidRecord',
      field: 'stepIndex',
    });
  });
});

describe('rejected top-level fields', () => {
  it.each([
    'exportedAt',
    'settings',
    'followUps',
    'reviewItems',
    'practiceProgress',
    'comparisons',
    'activity',
  ])('requires %s', (field) => {
    expect(parseBackupWith({ [field]: undefined })).toEqual({ kind: 'invalidField', field });
  });

  it('rejects an optional collection that is not an array', () => {
    expect(parseBackupWith({ runeNotes: {} })).toEqual({
      kind: 'invalidField',
      field: 'runeNotes',
    });
  });

  it.each([
    ['language', 'de'],
    ['theme', 'sepia'],
    ['reminderOn', 'true'],
    ['reminderTime', '8:00'],
    ['reminderTime', '24:00'],
    ['reminderTime', '08:60'],
    ['reminderTime', '08:00:00'],
  ])('rejects settings.%s of %j', (name, value) => {
    const result = parseBackupWith({ settings: { ...DEFAULT_SETTINGS, [name]: value } });

    expect(result).toEqual({ kind: 'invalidField', field: `settings.${name}` });
  });
});
