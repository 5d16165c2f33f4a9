import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from './localDate';

const MEAN_DAYS_PER_MONTH = 30.44;
const DAYS_PER_YEAR = 365;

export type ElapsedTime = {
  unit: 'today' | 'days' | 'weeks' | 'months' | 'years';
  count: number;
};

/** Returns the time from `localDate` to `today` in days, weeks (under 8), months or years. */
export function getElapsedTime(localDate: LocalDate, today: LocalDate): ElapsedTime {
  const dayCount = countDaysBetween(localDate, today);
  if (dayCount <= 0) return { unit: 'today', count: 0 };
  if (dayCount < DAYS_PER_WEEK) return { unit: 'days', count: dayCount };
  if (dayCount < 8 * DAYS_PER_WEEK)
    return { unit: 'weeks', count: Math.round(dayCount / DAYS_PER_WEEK) };
  if (dayCount < DAYS_PER_YEAR)
    return { unit: 'months', count: Math.round(dayCount / MEAN_DAYS_PER_MONTH) };
  return { unit: 'years', count: Math.floor(dayCount / DAYS_PER_YEAR) };
}
