import {
  applyReminderEdit,
  requireWritable,
  SECOND_MS,
  TEST_NOTIFICATION_ID,
  triggerAt,
  type ReminderEdit,
} from '@holdwell/core';
import { replaceReminders } from '../db/reminders';
import { strings } from '../i18n';
import type { DeliveryProblem } from './notification-sync';
import { resume } from './refresh';
import type { Runtime } from './runtime';

const TEST_DELAY_MS = 5 * SECOND_MS;

export function editReminder(app: Runtime, treatmentId: string, edit: ReminderEdit): Promise<void> {
  return app.write((sql, before) => {
    const { reminders } = requireWritable(before, treatmentId);
    return replaceReminders(sql, treatmentId, applyReminderEdit(reminders, edit, before.settings));
  });
}

export function addReminder(app: Runtime, treatmentId: string): Promise<void> {
  return editReminder(app, treatmentId, { type: 'add', id: app.device.newId() });
}

/** False when notifications are off. */
export async function sendTestReminder({ device }: Runtime): Promise<boolean> {
  if ((await device.notifier.permission()).status !== 'granted') return false;
  await device.notifier.schedule({
    id: TEST_NOTIFICATION_ID,
    subject: { kind: 'test' },
    trigger: triggerAt(device.clock.now() + TEST_DELAY_MS),
    ...strings.notifications.test,
  });
  return true;
}

export async function fixDelivery(app: Runtime, problem: DeliveryProblem): Promise<void> {
  const { notifier } = app.device;
  if (problem === 'askable') await notifier.requestPermission();
  if (problem === 'inexact') await notifier.requestExactAlarms();
  if (problem === 'blocked' || problem === 'muted') await notifier.openSettings();
  await resume(app);
}
