import { DateTime } from 'luxon';

/** A calendar date, `YYYY-MM-DD`. It has no zone, and compares as text. */
export type Day = string & { readonly brand: 'Day' };
/** A calendar month, `YYYY-MM`. */
export type Month = string & { readonly brand: 'Month' };
/** Both ends count. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Every day that `isDay` accepts. */
export const ALL_TIME = { from: '1900-01-01', to: '2999-12-31' } as DayRange;

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
/** Sunday is 0. */
export type Weekday = (typeof WEEKDAYS)[number];

/** With this locale Luxon uses its own English names, and asks nothing of Hermes's partial Intl. */
export const LOCALE = 'en-US';

const IN_UTC = { zone: 'utc', locale: LOCALE };
/** True of every day in UTC. Luxon's own Duration would load Intl at launch. */
const DAY_MS = 86_400_000;

const onCalendar = (date: Day | Month, daysLater = 0): DateTime =>
  DateTime.fromMillis(Date.parse(date) + daysLater * DAY_MS, IN_UTC);

export function isDay(text: unknown): text is Day {
  return (
    typeof text === 'string' &&
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
    DateTime.fromISO(text, IN_UTC).isValid
  );
}

export function addDays(day: Day, days: number): Day {
  return onCalendar(day, days).toISODate() as Day;
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function weekdayOf(day: Day): Weekday {
  return (onCalendar(day).weekday % 7) as Weekday;
}

/** 0 to 6: a day that falls on `weekday` gives 0. */
export function daysUntilWeekday(day: Day, weekday: Weekday): number {
  return (weekday - weekdayOf(day) + 7) % 7;
}

export function weekEndingOn(day: Day): Day[] {
  return WEEKDAYS.map((index) => addDays(day, index - 6));
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function yearOf(date: Day | Month): number {
  return Number(date.slice(0, 4));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7) as Month;
}

export function addMonths(month: Month, months: number): Month {
  return monthOf(onCalendar(month).plus({ months }).toISODate() as Day);
}

export function monthsOfYear(month: Month): Month[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${yearOf(month)}-01` as Month, index));
}

export function rangeOfMonth(month: Month): DayRange {
  return { from: `${month}-01` as Day, to: `${month}-${onCalendar(month).daysInMonth}` as Day };
}

/** `pattern` is made of Luxon's format tokens. */
export function formatDate(date: Day | Month, pattern: string): string {
  return onCalendar(date).toFormat(pattern);
}
