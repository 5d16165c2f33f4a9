import { getDayPeriod } from './dayPeriod';

describe('getDayPeriod', () => {
  it.each([
    [3, 'evening'],
    [4, 'morning'],
    [11, 'morning'],
    [12, 'afternoon'],
    [17, 'afternoon'],
    [18, 'evening'],
  ])('puts hour %d in the %s', (hour, expected) => {
    expect(getDayPeriod(hour)).toBe(expected);
  });
});
