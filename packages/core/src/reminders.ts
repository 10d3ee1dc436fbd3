import { addDays, weekdayOf, WEEKDAYS, type Day, type Weekday } from './day';
import { instantOf, lastInstantAt, type Moment, type Stamp, type TimeOfDay } from './moment';
import type { Reminder, Settings, Snapshot, Snooze, TreatmentStatus } from './records';
import { allows, writableTreatments } from './tiers';

export const DEFAULT_REMINDER_TIME: TimeOfDay = '08:00';
export const SNOOZE_MINUTES = 30;

/** The one that stands for all on the free tier: enabled, most weekdays, earliest. */
export function mainReminder(reminders: Reminder[]): Reminder | undefined {
  return [...reminders].sort(
    (a, b) =>
      Number(b.enabled) - Number(a.enabled) ||
      b.weekdays.length - a.weekdays.length ||
      Number(a.time > b.time) - Number(a.time < b.time),
  )[0];
}

/** What the stored reminders amount to on this tier. */
export function remindersInForce(reminders: Reminder[], settings: Settings): Reminder[] {
  if (allows(settings, 'weekdayReminders')) return reminders;
  const main = mainReminder(reminders);
  return main ? [{ ...main, weekdays: WEEKDAYS }] : [];
}

export function timesByWeekday(
  { reminders }: TreatmentStatus,
  settings: Settings,
): Map<Weekday, TimeOfDay> {
  return new Map(
    remindersInForce(reminders, settings)
      .filter(({ enabled }) => enabled)
      .flatMap(({ weekdays, time }) => weekdays.map((weekday) => [weekday, time] as const)),
  );
}

export function anyReminderOn(snapshot: Snapshot): boolean {
  return writableTreatments(snapshot).some(
    (treatment) => timesByWeekday(treatment, snapshot.settings).size > 0,
  );
}

/** A dose on that day or since answers a reminder. One that travel has left in the future does not. */
export function isAnswered(
  { recentDoses, lastDose }: TreatmentStatus,
  day: Day,
  today: Day,
): boolean {
  const doses = lastDose ? [lastDose, ...recentDoses] : recentDoses;
  return doses.some(({ date }) => date === day || (date > day && date <= today));
}

export function snoozeInForce(
  treatment: TreatmentStatus,
  { settings, moment }: Snapshot,
): Snooze | null {
  const { snooze } = treatment;
  if (!snooze || isAnswered(treatment, snooze.day, moment.today)) return null;
  return timesByWeekday(treatment, settings).has(weekdayOf(snooze.day)) ? snooze : null;
}

export function isAhead(day: Day, time: TimeOfDay, { today, zone, now }: Moment): boolean {
  return day === today ? lastInstantAt(day, time, zone) > now : day > today;
}

export interface NextReminder {
  day: Day;
  time: TimeOfDay;
  /** Set when a snooze comes back before then. */
  snoozedUntil: Stamp | null;
}

/** Null when the treatment has no reminder switched on. */
export function nextReminder(treatment: TreatmentStatus, snapshot: Snapshot): NextReminder | null {
  const { moment, settings } = snapshot;
  const times = timesByWeekday(treatment, settings);
  if (times.size === 0) return null;

  const snooze = snoozeInForce(treatment, snapshot);
  const snoozedUntil = snooze && instantOf(snooze.until) > moment.now ? snooze.until : null;
  const logged = new Set(treatment.recentDoses.map(({ date }) => date));
  for (let day = moment.today; ; day = addDays(day, 1)) {
    const time = times.get(weekdayOf(day));
    if (time && !logged.has(day) && isAhead(day, time, moment)) return { day, time, snoozedUntil };
  }
}
