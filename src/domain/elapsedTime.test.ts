import { getElapsedTime } from './elapsedTime';

describe('getElapsedTime', () => {
  it.each([
    ['2027-01-10', 'today', 0],
    ['2027-01-09', 'today', 0],
    ['2027-01-03', 'days', 6],
    ['2027-01-02', 'weeks', 1],
    ['2026-12-12', 'weeks', 4],
    ['2026-10-09', 'months', 3],
    ['2026-01-09', 'years', 1],
    ['2022-01-09', 'years', 5],
  ])('measures %s in %s as %d on 2027-01-09', (localDate, unit, count) => {
    expect(getElapsedTime(localDate, '2027-01-09')).toEqual({ unit, count });
  });
});
