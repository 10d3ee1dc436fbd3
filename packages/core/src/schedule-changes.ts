import { daysUntilWeekday, type Day } from './day';
import type { Moment } from './moment';
import { ringsTheSame, type NotificationRequest } from './notification';

/** iOS keeps 64 requests. The timer and the test reminder each have one set aside. */
export const REMINDER_SLOTS = 62;

export interface ScheduleChanges {
  /** These would ring wrongly if the app were killed now. Today's come first. */
  cancelFirst: string[];
  /** Nearest first. */
  set: NotificationRequest[];
  /** Later single dates, which may stay until what replaces them is in place. */
  cancelLater: string[];
}

/**
 * The difference between what the phone holds and as much of the plan as fits.
 * `mayBeDead` forces a request to be set again.
 */
export function scheduleChanges(
  held: NotificationRequest[],
  plan: NotificationRequest[],
  { now, today }: Moment,
  mayBeDead: (request: NotificationRequest) => boolean,
): ScheduleChanges {
  const unwanted = new Map(held.map((request) => [request.id, request]));
  const set: NotificationRequest[] = [];
  let freeSlots = REMINDER_SLOTS;

  for (const request of plan) {
    const current = unwanted.get(request.id);
    const inPlace = current !== undefined && ringsTheSame(current, request);
    // It is too late to set one that is due, but one that is on its way is left to arrive.
    const isDue = request.trigger.type === 'date' && request.trigger.at <= now;
    if (freeSlots === 0 || (isDue && !inPlace)) continue;
    freeSlots -= 1;
    unwanted.delete(request.id);
    if (isDue) continue;

    // Setting a weekly trigger again is what drops a late delivery for a day that is now logged.
    const mayRingLate = request.setAfter !== undefined && request.setAfter !== current?.setAfter;
    if (!inPlace || mayRingLate || mayBeDead(request)) set.push(request);
  }

  const leftOver = [...unwanted.values()].sort((a, b) => urgency(a, today) - urgency(b, today));
  const canWait = ({ subject }: NotificationRequest): boolean =>
    'day' in subject && subject.day > today;
  return {
    cancelFirst: leftOver.filter((request) => !canWait(request)).map(({ id }) => id),
    set,
    cancelLater: leftOver.filter(canWait).map(({ id }) => id),
  };
}

function urgency({ trigger }: NotificationRequest, today: Day): number {
  return trigger.type === 'weekly' ? daysUntilWeekday(today, trigger.weekday) : 0;
}
