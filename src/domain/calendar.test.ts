import { getMonthRange, isLocalDate, listCalendarWeeks, listMonthStarts } from './calendar';

describe('isLocalDate', () => {
  it.each(['2027-01-09', '2024-02-29'])('accepts %p', (value) => {
    expect(isLocalDate(value)).toBe(true);
  });

  it.each([
    ['2027-02-29'],
    ['2027-13-01'],
    ['2027-1-9'],
    ['2027-01-09T10:00'],
    ['9999-12-31'],
    [''],
    [['2027-01-09']],
  ])('rejects %p', (value) => {
    expect(isLocalDate(value)).toBe(false);
  });
});

describe('getMonthRange', () => {
  it.each([
    ['2024-02-10', '2024-02-01', '2024-02-29'],
    ['2027-02-28', '2027-02-01', '2027-02-28'],
    ['2026-12-01', '2026-12-01', '2026-12-31'],
  ])('gives %s the range from %s to %s', (localDate, startDate, endDate) => {
    expect(getMonthRange(localDate)).toEqual({ startDate, endDate });
  });
});

describe('listMonthStarts', () => {
  it('includes the partial months at both ends', () => {
    expect(listMonthStarts({ startDate: '2026-11-30', endDate: '2027-01-01' })).toEqual([
      '2026-11-01',
      '2026-12-01',
      '2027-01-01',
    ]);
  });
});

describe('listCalendarWeeks', () => {
  it.each([
    ['Sunday', 0, '2026-12-27'],
    ['Monday', 1, '2026-12-28'],
    ['Saturday', 6, '2026-12-26'],
  ])('starts January 2027 on the preceding %s', (_weekday, firstWeekdayIndex, expectedDate) => {
    expect(listCalendarWeeks('2027-01-09', firstWeekdayIndex)[0][0]).toBe(expectedDate);
  });

  it.each([
    ['2027-02-01', 4],
    ['2027-01-01', 5],
    ['2027-05-01', 6],
  ])('gives the month of %s %i weeks from Monday', (localDate, expectedWeekCount) => {
    expect(listCalendarWeeks(localDate, 1)).toHaveLength(expectedWeekCount);
  });

  it('completes the last week with days of the next month', () => {
    expect(listCalendarWeeks('2027-03-15', 1).at(-1)).toEqual([
      '2027-03-29',
      '2027-03-30',
      '2027-03-31',
      '2027-04-01',
      '2027-04-02',
      '2027-04-03',
      '2027-04-04',
    ]);
  });
});
