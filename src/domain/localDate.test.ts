import {
  addToLocalDate,
  countDaysBetween,
  getLocalHour,
  getTrailingDateRange,
  toLocalDate,
} from './localDate';

describe('toLocalDate', () => {
  it.each([
    ['Europe/Paris', '2027-01-09'],
    ['America/Montreal', '2027-01-08'],
    ['Pacific/Kiritimati', '2027-01-09'],
    ['Pacific/Pago_Pago', '2027-01-08'],
  ])('gives the date of 23:30 UTC in %s', (timeZone, expected) => {
    expect(toLocalDate(new Date('2027-01-08T23:30:00Z'), timeZone)).toBe(expected);
  });
});

describe('getLocalHour', () => {
  it('gives 0 for the hour after midnight', () => {
    expect(getLocalHour(new Date('2027-01-08T23:30:00Z'), 'Europe/Paris')).toBe(0);
  });

  it('uses a 24-hour clock', () => {
    expect(getLocalHour(new Date('2027-01-08T23:30:00Z'), 'America/Montreal')).toBe(18);
  });
});

describe('addToLocalDate', () => {
  it('crosses a year boundary', () => {
    expect(addToLocalDate('2026-12-28', { days: 7 })).toBe('2027-01-04');
  });

  it('clamps to the last day of a shorter month', () => {
    expect(addToLocalDate('2027-01-31', { months: 1 })).toBe('2027-02-28');
  });
});

describe('countDaysBetween', () => {
  it('counts a leap day', () => {
    expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
  });
});

describe('getTrailingDateRange', () => {
  it('counts endDate as one of the days', () => {
    expect(getTrailingDateRange('2027-01-09', 7)).toEqual({
      startDate: '2027-01-03',
      endDate: '2027-01-09',
    });
  });
});
