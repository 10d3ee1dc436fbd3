import { addDays, weekdayOf, type Day, type Weekday } from './day';
import { instantAt, instantOf, MINUTE_MS, type TimeOfDay } from './moment';
import { triggerAt, type NotificationRequest, type NotificationText } from './notification';
import type { Snapshot, TreatmentStatus } from './records';
import { isAhead, snoozeInForce, timesByWeekday } from './reminders';
import { writableTreatments } from './tiers';

const HORIZON_DAYS = 90;
/** Android may deliver an hour late, and a snooze on its way must not be cancelled. */
const SNOOZE_KEPT_MS = 120 * MINUTE_MS;

/** `name` is null when there is one treatment: lock screens are public. */
export type ReminderWording = (
  kind: 'reminder' | 'snooze',
  name: string | null,
) => NotificationText;

interface Planned {
  daysAway: number;
  request: NotificationRequest;
}

interface WeekdaySlot {
  treatmentId: string;
  weekday: Weekday;
  time: TimeOfDay;
  daysAway: number;
  /** The recent and future logged days that fall on this weekday, oldest first. */
  logged: Day[];
  text: NotificationText;
}

/** Every reminder and snooze that the phone should hold, nearest first. */
export function planReminders(snapshot: Snapshot, wording: ReminderWording): NotificationRequest[] {
  const treatments = writableTreatments(snapshot);
  return treatments
    .flatMap((treatment) => {
      const name = treatments.length > 1 ? treatment.name : null;
      return [
        ...planSnooze(treatment, snapshot, wording('snooze', name)),
        ...planWeek(treatment, snapshot, wording('reminder', name)),
      ];
    })
    .sort((a, b) => a.daysAway - b.daysAway)
    .map(({ request }) => request);
}

function planSnooze(
  treatment: TreatmentStatus,
  snapshot: Snapshot,
  text: NotificationText,
): Planned[] {
  const snooze = snoozeInForce(treatment, snapshot);
  if (!snooze || snapshot.moment.now - instantOf(snooze.until) > SNOOZE_KEPT_MS) return [];
  const request: NotificationRequest = {
    id: `snooze:${treatment.id}`,
    subject: { kind: 'snooze', treatmentId: treatment.id, day: snooze.day },
    trigger: triggerAt(instantOf(snooze.until)),
    ...text,
  };
  return [{ daysAway: -1, request }];
}

function planWeek(
  treatment: TreatmentStatus,
  snapshot: Snapshot,
  text: NotificationText,
): Planned[] {
  const { moment, settings } = snapshot;
  const todaysWeekday = weekdayOf(moment.today);
  const doses = treatment.recentDoses.map(({ date }) => ({ date, weekday: weekdayOf(date) }));

  return [...timesByWeekday(treatment, settings)].flatMap(([weekday, time]) => {
    const logged = doses.filter((dose) => dose.weekday === weekday).map(({ date }) => date);
    const daysAway = (weekday - todaysWeekday + 7) % 7;
    const slot = { treatmentId: treatment.id, weekday, time, daysAway, logged, text };
    // A weekly trigger cannot skip a turn, so single dates stand in until the logged one has passed.
    return logged.some((day) => isAhead(day, time, moment))
      ? planDates(slot, snapshot)
      : planWeekly(slot);
  });
}

function planWeekly({ treatmentId, weekday, time, daysAway, logged, text }: WeekdaySlot): Planned {
  const request: NotificationRequest = {
    id: `reminder:${treatmentId}:weekday-${weekday}`,
    subject: { kind: 'reminder', treatmentId, weekday },
    trigger: { type: 'weekly', weekday, time },
    setAfter: logged.at(-1),
    ...text,
  };
  return { daysAway, request };
}

function planDates(slot: WeekdaySlot, { moment }: Snapshot): Planned[] {
  const { treatmentId, time, logged, text } = slot;
  const planned: Planned[] = [];
  for (let daysAway = slot.daysAway; daysAway <= HORIZON_DAYS; daysAway += 7) {
    const day = addDays(moment.today, daysAway);
    if (logged.includes(day)) continue;
    const request: NotificationRequest = {
      id: `reminder:${treatmentId}:${day}`,
      subject: { kind: 'reminder', treatmentId, day },
      trigger: triggerAt(instantAt(day, time, moment.zone)),
      ...text,
    };
    planned.push({ daysAway, request });
  }
  return planned;
}
