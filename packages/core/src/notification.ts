import { dequal as isEqual } from 'dequal/lite';
import { addDays, daysUntilWeekday, type Day, type Weekday } from './day';
import { momentAt, SECOND_MS, type TimeOfDay } from './moment';

/** Scheduling under an id replaces what it held, so there can never be two of either. */
export const TIMER_NOTIFICATION_ID = 'timer';
export const TEST_NOTIFICATION_ID = 'test';

export type Trigger =
  | { type: 'now' }
  | { type: 'date'; at: number }
  | { type: 'weekly'; weekday: Weekday; time: TimeOfDay };

/** What a notification is about. It comes back with the tray and with each press. */
export type Subject = { kind: 'timer'; timerId: string } | { kind: 'test' } | DoseSubject;
export type DoseSubject =
  | { kind: 'reminder'; treatmentId: string; weekday: Weekday }
  | { kind: 'reminder' | 'snooze'; treatmentId: string; day: Day };

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  id: string;
  subject: Subject;
  trigger: Trigger;
  /** A logged day on which this weekly trigger had already fallen due when it was last set. */
  setAfter?: Day;
}

export interface DeliveredNotification {
  id: string;
  subject: Subject;
  deliveredAt: number;
}

export interface NotificationResponse extends DeliveredNotification {
  action: 'open' | 'log' | 'snooze';
}

export function isAboutDose(subject: Subject): subject is DoseSubject {
  return subject.kind === 'reminder' || subject.kind === 'snooze';
}

/** iOS drops the fraction of a second, which would ring early. */
export function triggerAt(instant: number): Trigger {
  return { type: 'date', at: Math.ceil(instant / SECOND_MS) * SECOND_MS };
}

/** Whether the phone would do the same for both. */
export function ringsTheSame(first: NotificationRequest, second: NotificationRequest): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    isEqual(first.subject, second.subject) &&
    isEqual(first.trigger, second.trigger)
  );
}

/** The day that a reminder asks about. Late delivery or a flight can put it beside the day it came. */
export function dayAskedAbout(subject: DoseSubject, deliveredAt: number, zone: string): Day {
  if ('day' in subject) return subject.day;
  const earliest = addDays(momentAt(deliveredAt, zone).today, -4);
  return addDays(earliest, daysUntilWeekday(earliest, subject.weekday));
}
