import { formatLocalDate } from './dateFormat';

const today = '2027-01-09';

describe('formatLocalDate', () => {
  it('omits the current year', () => {
    expect(formatLocalDate('2027-11-07', 'dayMonth', { localeTag: 'en-GB', today })).toBe(
      '7 November',
    );
  });

  it('adds another year', () => {
    expect(formatLocalDate('2022-11-07', 'dayMonth', { localeTag: 'en-GB', today })).toBe(
      '7 November 2022',
    );
  });

  it('follows the order of the region', () => {
    expect(formatLocalDate('2027-11-07', 'dayMonth', { localeTag: 'en-US', today })).toBe(
      'November 7',
    );
  });

  it.each([
    ['2027-03-01', 'lundi 1er mars'],
    ['2027-03-21', 'dimanche 21 mars'],
  ])('writes %s in French as "%s"', (localDate, expected) => {
    expect(formatLocalDate(localDate, 'weekdayDayMonth', { localeTag: 'fr-FR', today })).toBe(
      expected,
    );
  });
});
