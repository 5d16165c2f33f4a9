import {
  fillBuckets,
  getAllTimeRange,
  getPeriodRange,
  groupBucketsByYear,
  isSmallSample,
} from './insights';

describe('getPeriodRange', () => {
  it.each([
    ['thirtyDays', { startDate: '2026-12-11', endDate: '2027-01-09' }],
    ['year', { startDate: '2026-01-10', endDate: '2027-01-09' }],
    ['allTime', null],
  ])('gives %s the range %j', (period, expectedRange) => {
    expect(getPeriodRange(period, '2027-01-09')).toEqual(expectedRange);
  });
});

describe('getAllTimeRange', () => {
  it('extends past today to a later bucket', () => {
    const buckets = [
      { startDate: '2026-05-01', readingCount: 1 },
      { startDate: '2027-02-01', readingCount: 1 },
    ];

    expect(getAllTimeRange(buckets, '2027-01-31').endDate).toBe('2027-02-01');
  });
});

describe('isSmallSample', () => {
  it.each([
    [19, true],
    [20, false],
  ])('of %i readings is %p', (readingCount, expected) => {
    expect(isSmallSample(readingCount)).toBe(expected);
  });
});

describe('fillBuckets', () => {
  const dateRange = { startDate: '2026-12-31', endDate: '2027-01-02' };
  const buckets = [{ startDate: '2027-01-01', readingCount: 2 }];

  it('adds the days without readings', () => {
    expect(fillBuckets({ unit: 'day', dateRange, buckets })).toEqual([
      { startDate: '2026-12-31', readingCount: 0 },
      { startDate: '2027-01-01', readingCount: 2 },
      { startDate: '2027-01-02', readingCount: 0 },
    ]);
  });

  it('adds the months without readings', () => {
    expect(fillBuckets({ unit: 'month', dateRange, buckets })).toEqual([
      { startDate: '2026-12-01', readingCount: 0 },
      { startDate: '2027-01-01', readingCount: 2 },
    ]);
  });
});

describe('groupBucketsByYear', () => {
  const years = groupBucketsByYear([
    { startDate: '2009-03-01', readingCount: 4 },
    { startDate: '2009-12-01', readingCount: 1 },
    { startDate: '2027-01-01', readingCount: 2 },
  ]);

  it('lists the years that have readings, newest first', () => {
    expect(years.map(({ year }) => year)).toEqual([2027, 2009]);
  });

  it('gives a year its 12 months', () => {
    const counts = years[1].buckets.map(({ readingCount }) => readingCount);

    expect(counts).toEqual([0, 0, 4, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });
});
