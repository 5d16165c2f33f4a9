import { getYear, toUtcNoon, type LocalDate } from '@/domain/localDate';

const OPTIONS_BY_STYLE = {
  /** Saturday 9 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 9 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 9 January 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 9 Jan */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** Sat 9 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof OPTIONS_BY_STYLE;

export type DateFormatContext = {
  /** A BCP 47 tag, such as "fr-CA". */
  localeTag: string;
  today: LocalDate;
};

const FIRST_DAY_OF_MONTH = /\b1(?= )/;

// Constructing a formatter is slow on Hermes, and a list formats a date in every row.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

function getFormatter(localeTag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([localeTag, options]);
  const formatter =
    formattersByKey.get(cacheKey) ??
    new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
  formattersByKey.set(cacheKey, formatter);
  return formatter;
}

/** Formats `localDate`. A style with a day adds the year when it differs from that of `today`. */
export function formatLocalDate(
  localDate: LocalDate,
  style: DateStyle,
  { localeTag, today }: DateFormatContext,
): string {
  const options: Intl.DateTimeFormatOptions = { ...OPTIONS_BY_STYLE[style] };
  if (options.day !== undefined && getYear(localDate) !== getYear(today)) options.year = 'numeric';

  const text = getFormatter(localeTag, options).format(toUtcNoon(localDate));
  // French writes the first day of a month as an ordinal, which Intl does not.
  return localeTag.startsWith('fr') ? text.replace(FIRST_DAY_OF_MONTH, '1er') : text;
}

/** French names of days and months are lowercase, except at the start of a line. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
