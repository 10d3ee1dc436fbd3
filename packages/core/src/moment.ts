import { DateTime, type Zone } from 'luxon';
import { isDay, LOCALE, type Day } from './day';
import { Refusal } from './refusal';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** A wall-clock time, `HH:mm`. */
export type TimeOfDay = string;
/** An ISO date and time with its UTC offset, so that it reads the same after any journey. */
export type Stamp = string;

/** One look at the clock. */
export interface Moment {
  now: number;
  zone: string;
  stamp: Stamp;
  today: Day;
}

export function momentAt(now: number, zone: string): Moment {
  const stamp = DateTime.fromMillis(now, { zone, locale: LOCALE }).toISO();
  if (stamp === null) throw new Error(`Unknown time zone: ${zone}`);
  return { now, zone, stamp, today: dayOf(stamp) };
}

export function dayOf(stamp: Stamp): Day {
  return stamp.slice(0, 10) as Day;
}

export function timeOf(stamp: Stamp): TimeOfDay {
  return stamp.slice(11, 16);
}

export function instantOf(stamp: Stamp): number {
  return Date.parse(stamp);
}

export function stampAfter({ now, zone }: Moment, milliseconds: number): Stamp {
  return momentAt(now + milliseconds, zone).stamp;
}

const onWallClock = (day: Day, time: TimeOfDay, zone: string | Zone): DateTime =>
  DateTime.fromISO(`${day}T${time}`, { zone, locale: LOCALE });

export function instantAt(day: Day, time: TimeOfDay, zone: string): number {
  return onWallClock(day, time, zone).toMillis();
}

/** In the hour that a clock change repeats, a phone may ring at either pass. */
export function lastInstantAt(day: Day, time: TimeOfDay, zone: string): number {
  return Math.max(...onWallClock(day, time, zone).getPossibleOffsets().map(Number));
}

export function checkDay(text: string, field: 'date' | 'from' | 'to' = 'date'): Day {
  if (!isDay(text)) throw new Refusal('badDate', field);
  return text;
}

export function checkPastDay(text: string, { today }: Moment): Day {
  const day = checkDay(text);
  if (day > today) throw new Refusal('futureDate', 'date');
  return day;
}

export function checkTime(text: string): TimeOfDay {
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(text)) throw new Refusal('badTime', 'time');
  return text;
}

/**
 * The stamp for a day and time that the user chose.
 * A record made in another zone keeps that zone's offset while it stays on its day.
 */
export function stampChoice(day: Day, time: string, zone: string, stored?: Stamp): Stamp {
  const sameDay = stored !== undefined && dayOf(stored) === day;
  if (sameDay && timeOf(stored) === time) return stored;

  const madeElsewhere = sameDay && momentAt(instantOf(stored), zone).stamp !== stored;
  const clock = madeElsewhere
    ? DateTime.fromISO(stored, { setZone: true, locale: LOCALE }).zone
    : zone;
  const stamp = onWallClock(day, checkTime(time), clock).toISO();
  if (stamp === null || timeOf(stamp) !== time) throw new Refusal('skippedTime', 'time');
  return stamp;
}
