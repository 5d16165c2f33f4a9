import { SPREAD_IDS } from '@/domain/spread';
import { buildBackup } from '@tests/support/backupBuilders';
import { parseValidBackupWith } from '@tests/support/backupParsing';

import { generateJournal } from './generateJournal';

const today = '2027-01-09';
const { readings: READINGS } = generateJournal({ readingCount: 1000, seed: 1, today });

function generateReadings(readingCount, seed = 1) {
  return generateJournal({ readingCount, seed, today }).readings;
}

function countReadingsWithTag(label) {
  return READINGS.filter((reading) => reading.tags.includes(label)).length;
}

it.each([0, 1, 1000])('passes backup validation unchanged with %i readings', (readingCount) => {
  const journal = generateJournal({ readingCount, seed: 1, today });

  expect(parseValidBackupWith(journal)).toEqual(buildBackup(journal));
});

it('generates three readings a day, ending yesterday', () => {
  expect(generateReadings(4).map((reading) => reading.localDate)).toEqual([
    '2027-01-07',
    '2027-01-08',
    '2027-01-08',
    '2027-01-08',
  ]);
});

it('generates the same newest readings at every size', () => {
  expect(generateReadings(20)).toEqual(READINGS.slice(-20));
});

it('generates other readings for another seed', () => {
  expect(generateReadings(20, 2)).not.toEqual(generateReadings(20, 1));
});

it('records no event on today or later', () => {
  const { activity } = generateJournal({ readingCount: 200, seed: 1, today });

  expect(
    activity
      .map((event) => event.localDate)
      .sort()
      .at(-1),
  ).toBe('2027-01-08');
});

it('uses every spread', () => {
  expect(new Set(READINGS.map((reading) => reading.spreadId))).toEqual(new Set(SPREAD_IDS));
});

it('leaves only the five newest revisits pending', () => {
  const pendingReadings = READINGS.filter(
    ({ revisitOn, revisitDone }) => revisitOn !== null && !revisitDone,
  );

  expect(pendingReadings.map((reading) => reading.revisitOn)).toEqual([
    '2027-01-03',
    '2027-01-06',
    '2027-01-09',
    '2027-01-12',
    '2027-01-15',
  ]);
});

it('has common and rare tags', () => {
  expect(countReadingsWithTag('work')).toBeGreaterThan(100);
  expect(countReadingsWithTag('travel')).toBeGreaterThan(0);
  expect(countReadingsWithTag('travel')).toBeLessThan(10);
});

it('has reflections from none to over 200 words', () => {
  const wordCounts = READINGS.map((reading) => reading.reflection?.split(/\s+/).length ?? 0);

  expect(Math.min(...wordCounts)).toBe(0);
  expect(Math.max(...wordCounts)).toBeGreaterThan(200);
});
