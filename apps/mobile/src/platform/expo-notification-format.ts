import {
  isAboutDose,
  isDay,
  WEEKDAYS,
  type Day,
  type DeliveredNotification,
  type NotificationRequest,
} from '@holdwell/core';
import * as Notifications from 'expo-notifications';
import * as v from 'valibot';
import type { Channel } from './notifier';

/** Category ids take no colon or hyphen. */
export const DOSE_CATEGORY = 'doseReminder';

export function toExpoRequest(
  request: NotificationRequest,
): Notifications.NotificationRequestInput {
  return {
    identifier: request.id,
    content: {
      title: request.title,
      body: request.body,
      sound: true,
      // Each platform lists triggers in a shape of its own, so the request carries its own copy.
      data: { request: JSON.stringify(request) },
      interruptionLevel: 'timeSensitive',
      ...(isAboutDose(request.subject) && { categoryIdentifier: DOSE_CATEGORY }),
    },
    trigger: toExpoTrigger(request),
  };
}

function toExpoTrigger({
  subject,
  trigger,
}: NotificationRequest): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const isTimer = subject.kind === 'timer';
  const channelId: Channel = isTimer ? 'timer' : 'reminders';
  switch (trigger.type) {
    case 'now':
      return { channelId };
    case 'date':
      return {
        type: DATE,
        date: trigger.at,
        channelId,
        ...(isTimer && { delivery: 'alarmClock' }),
      };
    case 'weekly':
      return {
        type: WEEKLY,
        // Expo counts Sunday as 1.
        weekday: trigger.weekday + 1,
        hour: Number(trigger.time.slice(0, 2)),
        minute: Number(trigger.time.slice(3)),
        channelId,
      };
  }
}

const day = v.custom<Day>(isDay);
const weekday = v.picklist(WEEKDAYS);
const storedRequest = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    id: v.string(),
    title: v.string(),
    body: v.string(),
    setAfter: v.optional(day),
    subject: v.union([
      v.object({ kind: v.literal('timer'), timerId: v.string() }),
      v.object({ kind: v.literal('test') }),
      v.object({ kind: v.literal('reminder'), treatmentId: v.string(), weekday }),
      v.object({ kind: v.picklist(['reminder', 'snooze']), treatmentId: v.string(), day }),
    ]),
    trigger: v.variant('type', [
      v.object({ type: v.literal('now') }),
      v.object({ type: v.literal('date'), at: v.number() }),
      v.object({ type: v.literal('weekly'), weekday, time: v.string() }),
    ]),
  }),
);

/** Null for what Holdwell did not schedule, such as the summary that Android adds to a group. */
export function fromExpoRequest({
  content,
}: Notifications.NotificationRequest): NotificationRequest | null {
  const parsed = v.safeParse(storedRequest, content.data?.request);
  return parsed.success ? parsed.output : null;
}

export function fromExpoNotification(
  notification: Notifications.Notification,
): DeliveredNotification | null {
  const request = fromExpoRequest(notification.request);
  return request && { id: request.id, subject: request.subject, deliveredAt: notification.date };
}
