import { SPREAD_IDS } from '@/domain/spread';
import { buildBackup } from '@tests/support/backupBuilders';
import { SAMPLE_JOURNAL } from '@tests/support/backupFixtures';
import { parseValidBackupWith } from '@tests/support/backupParsing';
import { findFrenchTypographyErrors } from '@tests/support/frenchTypography';

import { buildSampleJournal } from './sampleJournal';

function getReading(readingId) {
  return SAMPLE_JOURNAL.readings.find((reading) => reading.id === readingId);
}

function listRuneIds(readingId) {
  return getReading(readingId).stones.map((stone) => stone.runeId);
}

function listTexts(journal) {
  return [
    ...journal.readings.flatMap(({ question, reflection }) => [question, reflection]),
    ...journal.readings.flatMap(({ stones }) => stones.map((stone) => stone.note)),
    ...[...journal.followUps, ...journal.runeNotes].map((record) => record.text),
    ...[...journal.comparisons, ...journal.dailyRunes].map((record) => record.note),
    ...journal.practiceProgress.flatMap((progress) => progress.stepAnswers),
  ].filter((text) => text !== null);
}

it.each([
  ['en', '2027-01-09'],
  ['fr', '2028-02-29'],
])('passes backup validation unchanged in %s on %s', (language, today) => {
  const journal = buildSampleJournal({ language, today });

  expect(parseValidBackupWith(journal)).toEqual(buildBackup(journal));
});

it('follows French typography in French', () => {
  const texts = listTexts(buildSampleJournal({ language: 'fr', today: '2027-01-09' }));

  expect(texts.flatMap(findFrenchTypographyErrors)).toEqual([]);
});

it('numbers its 24 readings from the newest', () => {
  const newestFirst = [...SAMPLE_JOURNAL.readings].sort((left, right) =>
    right.createdAt.localeCompare(left.createdAt),
  );

  expect(newestFirst.map((reading) => reading.id)).toEqual(
    Array.from({ length: 24 }, (_, index) => `sample-${index + 1}`),
  );
});

it('has sample-1 on the day before today', () => {
  expect(getReading('sample-1')).toMatchObject({
    localDate: '2027-01-08',
    spreadId: 'three-stones',
    question: 'What am I overlooking as I change teams?',
    stones: [
      { runeId: 'ansuz', reversed: false },
      { runeId: 'laguz', reversed: true },
      { runeId: 'jera', reversed: false },
    ],
    tags: ['work'],
  });
});

it('has sample-21 one year before today', () => {
  expect(getReading('sample-21').localDate).toBe('2026-01-09');
});

it('uses every spread', () => {
  expect(new Set(SAMPLE_JOURNAL.readings.map((reading) => reading.spreadId))).toEqual(
    new Set(SPREAD_IDS),
  );
});

it('has an upcoming, a due, an overdue and a done revisit', () => {
  expect(SAMPLE_JOURNAL.readings.filter((reading) => reading.revisitOn !== null)).toMatchObject([
    { id: 'sample-1', revisitOn: '2027-01-22', revisitDone: false },
    { id: 'sample-3', revisitOn: '2027-01-09', revisitDone: false },
    { id: 'sample-5', revisitOn: '2027-01-05', revisitDone: false },
    { id: 'sample-6', revisitOn: '2026-12-28', revisitDone: true },
  ]);
});

it('compares nine stones with three of the same runes in sample-comparison-1', () => {
  const { readingAId, readingBId } = SAMPLE_JOURNAL.comparisons.find(
    ({ id }) => id === 'sample-comparison-1',
  );

  expect(getReading(readingAId).spreadId).toBe('nine-stones');
  expect(listRuneIds(readingAId)).toEqual(expect.arrayContaining(['ansuz', 'laguz', 'jera']));
  expect(listRuneIds(readingBId)).toEqual(['ansuz', 'laguz', 'jera']);
});

it('has four review items that are due', () => {
  expect(SAMPLE_JOURNAL.reviewItems.filter((item) => item.dueDate <= '2027-01-09')).toHaveLength(4);
});

it('has a completed practice and one at its third step', () => {
  expect(SAMPLE_JOURNAL.practiceProgress).toMatchObject([
    { practiceId: 'decision-making', completed: true },
    { practiceId: 'season-review', completed: false, currentStep: 2 },
  ]);
});

it('has a daily rune on 51 of the 60 days before today', () => {
  const localDates = SAMPLE_JOURNAL.dailyRunes.map((dailyRune) => dailyRune.localDate);

  expect(localDates).toHaveLength(51);
  expect([localDates[0], localDates.at(-1)]).toEqual(['2026-11-10', '2027-01-08']);
});

it('has a cast event on the date of each reading', () => {
  expect(SAMPLE_JOURNAL.activity.filter((event) => event.type === 'cast')).toMatchObject(
    SAMPLE_JOURNAL.readings.map(({ id, localDate }) => ({ refId: id, localDate })),
  );
});
