import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type LocalDate = string;

/** An instant as `Date.prototype.toISOString` writes it. It sorts as a string. */
export type Timestamp = string;

/** A range of calendar dates that includes both ends. */
export type DateRange = {
  startDate: LocalDate;
  endDate: LocalDate;
};

export type CalendarDuration = {
  years?: number;
  months?: number;
  days?: number;
};

export const DAYS_PER_WEEK = 7;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the calendar date of `instant` in `timeZone`. It uses Intl because the local `Date`
 * getters of Hermes keep the previous offset after a time-zone change.
 */
export function toLocalDate(instant: Date, timeZone: string): LocalDate {
  const [month, day, year] = getZoneFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the hour of `instant` in `timeZone`, from 0 to 23. */
export function getLocalHour(instant: Date, timeZone: string): number {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    hourCycle: 'h23',
  });
  return Number.parseInt(formatter.format(instant), 10);
}

/** Adds `duration`, which may be negative. A day past the end of the month is clamped to it. */
export function addToLocalDate(localDate: LocalDate, duration: CalendarDuration): LocalDate {
  return lightFormat(add(parseISO(localDate), duration), 'yyyy-MM-dd');
}

/** Returns the range of `dayCount` days that ends on `endDate`. */
export function getTrailingDateRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addToLocalDate(endDate, { days: 1 - dayCount }), endDate };
}

/** Returns `endDate` minus `startDate`, in calendar days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the month of `localDate` as `YYYY-MM`. */
export function getYearMonth(localDate: LocalDate): string {
  return localDate.slice(0, 'YYYY-MM'.length);
}

export function getYear(localDate: LocalDate): number {
  return Number(localDate.slice(0, 'YYYY'.length));
}

/**
 * Returns 12:00 UTC on `localDate`, for an API that needs a `Date`. Set that API to the UTC
 * time zone, so that no offset applies and the calendar date cannot shift.
 */
export function toUtcNoon(localDate: LocalDate): Date {
  return new Date(`${localDate}T12:00:00Z`);
}
