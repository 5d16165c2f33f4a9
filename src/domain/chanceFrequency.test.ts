import { createSeededUint32Generator } from '@dev/sampleData/seededRandom';

import { computeChanceFrequency } from './chanceFrequency';
import { drawRune } from './draw';

function countFehuInRandomReadings({ readingCount, stonesPerReading }, getRandomUint32) {
  let fehuCount = 0;
  for (let readingIndex = 0; readingIndex < readingCount; readingIndex += 1) {
    const runeIds = [];
    while (runeIds.length < stonesPerReading) {
      const options = { excludedRuneIds: runeIds, reversalsEnabled: false };
      runeIds.push(drawRune(getRandomUint32, options).runeId);
    }
    if (runeIds.includes('fehu')) fehuCount += 1;
  }
  return fehuCount;
}

function computeUsualRange(groups) {
  const { minUsualCount, maxUsualCount } = computeChanceFrequency(groups);
  return [minUsualCount, maxUsualCount];
}

describe('computeChanceFrequency', () => {
  it('is zero without readings', () => {
    expect(computeChanceFrequency([])).toEqual({
      meanCount: 0,
      minUsualCount: 0,
      maxUsualCount: 0,
    });
  });

  it('divides the number of stones by 24 for the mean', () => {
    const groups = [
      { readingCount: 6, stonesPerReading: 1 },
      { readingCount: 10, stonesPerReading: 3 },
    ];

    expect(computeChanceFrequency(groups).meanCount).toBe(1.5);
  });

  it('never expects a rune twice in one reading', () => {
    expect(computeUsualRange([{ readingCount: 1, stonesPerReading: 9 }])).toEqual([0, 1]);
  });

  it.each([
    [900, 1, [26, 50]],
    [100, 9, [28, 47]],
  ])('gives %i readings of %i stones the range %j', (readingCount, stonesPerReading, expected) => {
    expect(computeUsualRange([{ readingCount, stonesPerReading }])).toEqual(expected);
  });

  it('gives a range that is not symmetric for a small sample', () => {
    expect(computeUsualRange([{ readingCount: 24, stonesPerReading: 1 }])).toEqual([0, 3]);
  });

  it('combines spreads of different sizes', () => {
    const groups = [
      { readingCount: 40, stonesPerReading: 1 },
      { readingCount: 60, stonesPerReading: 3 },
      { readingCount: 20, stonesPerReading: 9 },
    ];

    expect(computeUsualRange(groups)).toEqual([10, 24]);
  });

  it('contains the count in at least 95% of the journals that drawRune generates', () => {
    const group = { readingCount: 20, stonesPerReading: 9 };
    const getRandomUint32 = createSeededUint32Generator(1);
    const [minCount, maxCount] = computeUsualRange([group]);

    const counts = Array.from({ length: 1000 }, () =>
      countFehuInRandomReadings(group, getRandomUint32),
    );

    const usualCounts = counts.filter((count) => count >= minCount && count <= maxCount);
    expect(usualCounts.length).toBeGreaterThanOrEqual(950);
  });

  it('does not underflow with 20,000 readings', () => {
    const groups = [
      { readingCount: 15_000, stonesPerReading: 3 },
      { readingCount: 5000, stonesPerReading: 9 },
    ];

    expect(computeUsualRange(groups)).toEqual([3646, 3854]);
  });
});
