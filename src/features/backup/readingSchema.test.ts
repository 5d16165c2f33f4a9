import { parseBackupWith, parseValidBackupWith } from '@tests/support/backupParsing';
import { buildReading, buildStones } from '@tests/support/builders';

const [ANSUZ, LAGUZ, JERA] = buildStones('ansuz', 'laguz', 'jera');

function parseValidReading(overrides) {
  return parseValidBackupWith({ readings: [buildReading(overrides)] }).readings[0];
}

describe('accepted readings', () => {
  it.each([
    ['a question of 500 emoji', { question: '🌱'.repeat(500) }],
    ['a reflection of a million characters', { reflection: 'a'.repeat(1_000_000) }],
    ['a tag of 30 emoji', { tags: ['🌙'.repeat(30)] }],
    ['10 tags', { tags: Array.from('abcdefghij') }],
    ['tags that differ by an accent', { tags: ['tache', 'tâche'] }],
    ['a localDate earlier than createdAt', { localDate: '2019-05-01' }],
    ['a localDate later than exportedAt', { localDate: '2031-05-01' }],
    ['a draft without stones', { status: 'in_progress', stones: [] }],
    ['a draft with an empty first position', { status: 'in_progress', stones: [JERA] }],
  ])('keeps %s', (_description, overrides) => {
    expect(parseValidReading(overrides)).toMatchObject(overrides);
  });

  it.each(['question', 'reflection', 'revisitOn'])('sets an absent %s to null', (field) => {
    expect(parseValidReading({ [field]: undefined })[field]).toBeNull();
  });

  it('sets an absent stone note to null', () => {
    const reading = parseValidReading({ stones: [{ ...ANSUZ, note: undefined }, LAGUZ, JERA] });

    expect(reading.stones[0].note).toBeNull();
  });

  it.each([undefined, null])(
    'derives a localDate of %p from createdAt in timeZone',
    (localDate) => {
      const reading = parseValidReading({ createdAt: '2027-01-09T23:30:00Z', localDate });

      expect(reading.localDate).toBe('2027-01-10');
    },
  );

  it('sorts the stones by positionIndex', () => {
    const reading = parseValidReading({ stones: [JERA, ANSUZ, LAGUZ] });

    expect(reading.stones.map((stone) => stone.runeId)).toEqual(['ansuz', 'laguz', 'jera']);
  });

  it('trims and composes a tag before it checks the length', () => {
    const reading = parseValidReading({ tags: [` ${'E\u0301'.repeat(30)} `] });

    expect(reading.tags).toEqual(['É'.repeat(30)]);
  });

  it('strips U+0000 from a question before it checks the length', () => {
    expect(parseValidReading({ question: `${'a'.repeat(500)}\0` }).question).toBe('a'.repeat(500));
  });
});

describe('rejected readings', () => {
  it.each([
    ['an id with a slash', { id: 'a/b' }, 'id'],
    ['an absent createdAt', { createdAt: undefined }, 'createdAt'],
    ['an invalid createdAt and no localDate', { createdAt: 'noon', localDate: null }, 'createdAt'],
    ['an invalid updatedAt', { updatedAt: 'noon' }, 'updatedAt'],
    ['a nonexistent localDate', { localDate: '2027-02-29' }, 'localDate'],
    ['a nonexistent revisitOn', { revisitOn: '2027-02-29' }, 'revisitOn'],
    ['a numeric revisitDone', { revisitDone: 1 }, 'revisitDone'],
    ['an unknown spread', { spreadId: 'wheel' }, 'spreadId'],
    ['an unknown mode', { mode: 'remote' }, 'mode'],
    ['an unknown status', { status: 'archived' }, 'status'],
    ['a question of 501 code points', { question: 'a'.repeat(501) }, 'question'],
    ['a numeric reflection', { reflection: 7 }, 'reflection'],
    ['absent tags', { tags: undefined }, 'tags'],
    ['a numeric tag', { tags: [7] }, 'tags[0]'],
    ['a blank tag', { tags: ['work', ' '] }, 'tags[1]'],
    ['a tag of 31 code points', { tags: ['a'.repeat(31)] }, 'tags[0]'],
    ['tags that differ only by case', { tags: ['Été', 'été'] }, 'tags[1]'],
    ['11 tags', { tags: Array.from('abcdefghijk') }, 'tags[10]'],
    ['absent stones', { stones: undefined }, 'stones'],
    ['a null stone', { stones: [ANSUZ, null, JERA] }, 'stones[1]'],
    ['a saved reading with an empty position', { stones: [ANSUZ, LAGUZ] }, 'stones'],
    ['more stones than positions', { spreadId: 'single' }, 'stones[1].positionIndex'],
    [
      'a draft with a stone outside its spread',
      { status: 'in_progress', spreadId: 'single', stones: [LAGUZ] },
      'stones[0].positionIndex',
    ],
    [
      'a negative position',
      { stones: [{ ...ANSUZ, positionIndex: -1 }, LAGUZ, JERA] },
      'stones[0].positionIndex',
    ],
    [
      'two stones at one position',
      { stones: [ANSUZ, LAGUZ, { ...JERA, positionIndex: 0 }] },
      'stones[2].positionIndex',
    ],
    ['a rune twice', { stones: buildStones('ansuz', 'laguz', 'ansuz') }, 'stones[2].runeId'],
    [
      'a reversed non-reversible rune',
      { stones: [ANSUZ, LAGUZ, { ...JERA, reversed: true }] },
      'stones[2].reversed',
    ],
  ])('rejects %s', (_description, overrides, expectedField) => {
    expect(parseBackupWith({ readings: [buildReading(overrides)] })).toEqual({
      kind: 'invalidRecord',
      collection: 'readings',
      index: 0,
      field: expectedField,
    });
  });
});
