import { addDays, type Day } from './day';
import {
  checkPastDay,
  instantOf,
  stampChoice,
  timeOf,
  type Moment,
  type Stamp,
  type TimeOfDay,
} from './moment';
import type { DoseMark, TreatmentStatus } from './records';
import { Refusal } from './refusal';
import { DEFAULT_REMINDER_TIME } from './reminders';

const NIGHT_ENDS_AT: TimeOfDay = '04:00';

export function doseOn({ recentDoses }: TreatmentStatus, day: Day): DoseMark | undefined {
  return recentDoses.find(({ date }) => date === day);
}

/** An unlogged today breaks nothing until midnight. */
export function currentStreak(treatment: TreatmentStatus, today: Day): number {
  return treatment.streakToYesterday + (doseOn(treatment, today) ? 1 : 0);
}

/** A dose logged in the small hours may have been meant for the day that just ended. */
export function mayCountForYesterday(
  treatment: TreatmentStatus,
  { stamp, today }: Moment,
): boolean {
  return (
    timeOf(stamp) < NIGHT_ENDS_AT &&
    doseOn(treatment, today) !== undefined &&
    doseOn(treatment, addDays(today, -1)) === undefined
  );
}

/** The time to offer for a dose that is being entered by hand. */
export function likelyDoseTime({ lastDose }: TreatmentStatus, day: Day, moment: Moment): TimeOfDay {
  if (day === moment.today) return timeOf(moment.stamp);
  return lastDose ? timeOf(lastDose.takenAt) : DEFAULT_REMINDER_TIME;
}

/** Refuses the future, but lets a dose that travel has left there stay as it is. */
export function checkTakenAt(
  choice: { date: string; time: string },
  moment: Moment,
  stored?: DoseMark,
): Stamp {
  if (stored?.date === choice.date && timeOf(stored.takenAt) === choice.time) return stored.takenAt;
  const day = stored?.date === choice.date ? stored.date : checkPastDay(choice.date, moment);
  const takenAt = stampChoice(day, choice.time, moment.zone, stored?.takenAt);
  if (instantOf(takenAt) > moment.now) throw new Refusal('futureTime', 'time');
  return takenAt;
}
