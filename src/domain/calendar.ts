import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import {
  addToLocalDate,
  DAYS_PER_WEEK,
  getYearMonth,
  toUtcNoon,
  type CalendarDuration,
  type DateRange,
  type LocalDate,
} from './localDate';

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// Dates sort as strings only while their year has four digits, also after calendar arithmetic.
const MIN_LOCAL_DATE = '1000-01-01';
const MAX_LOCAL_DATE = '9000-12-31';

export function isLocalDate(value: unknown): value is LocalDate {
  if (typeof value !== 'string' || !LOCAL_DATE_PATTERN.test(value)) return false;
  return value >= MIN_LOCAL_DATE && value <= MAX_LOCAL_DATE && isValid(parseISO(value));
}

export function getDayOfMonth(localDate: LocalDate): number {
  return Number(localDate.slice('YYYY-MM-'.length));
}

export function getMonthStart(localDate: LocalDate): LocalDate {
  return `${getYearMonth(localDate)}-01`;
}

export function isSameMonth(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return getYearMonth(firstDate) === getYearMonth(secondDate);
}

export function getMonthRange(localDate: LocalDate): DateRange {
  const startDate = getMonthStart(localDate);
  return { startDate, endDate: addToLocalDate(startDate, { months: 1, days: -1 }) };
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Lists `startDate` and each date one `step` later, up to and including `endDate`. */
export function listDates({ startDate, endDate }: DateRange, step: CalendarDuration): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = startDate; date <= endDate; date = addToLocalDate(date, step)) dates.push(date);
  return dates;
}

/** Lists the first day of each month that overlaps the range. */
export function listMonthStarts({ startDate, endDate }: DateRange): LocalDate[] {
  return listDates({ startDate: getMonthStart(startDate), endDate }, { months: 1 });
}

/**
 * Lists the whole weeks that overlap the month of `localDate`, with their days in adjacent months.
 * `firstWeekdayIndex` is 0 for Sunday, 1 for Monday and so on.
 */
export function listCalendarWeeks(localDate: LocalDate, firstWeekdayIndex: number): LocalDate[][] {
  const { startDate, endDate } = getMonthRange(localDate);
  const weekdayIndex = toUtcNoon(startDate).getUTCDay();
  const leadingDayCount = (weekdayIndex - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekStarts = listDates(
    { startDate: addToLocalDate(startDate, { days: -leadingDayCount }), endDate },
    { days: DAYS_PER_WEEK },
  );
  return weekStarts.map((weekStart) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, days) => addToLocalDate(weekStart, { days })),
  );
}
