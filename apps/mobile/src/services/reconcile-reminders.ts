import {
  dayAskedAbout,
  findWritable,
  isAboutDose,
  isAnswered,
  planReminders,
  REMINDER_SLOTS,
  scheduleChanges,
  type DeliveredNotification,
  type NotificationRequest,
  type Snapshot,
} from '@holdwell/core';
import { strings } from '../i18n';
import type { ReconcileInput } from './notification-sync';

/** Makes the phone's reminders, snoozes and tray match the records. */
export async function reconcileReminders(input: ReconcileInput): Promise<void> {
  const { notifier, snapshot, access, doubted } = input;
  const pending = input.pending.filter(({ subject }) => isAboutDose(subject));
  const plan =
    access.status === 'granted' ? planReminders(snapshot, strings.notifications.dose) : [];
  const mayBeDead = ({ trigger }: NotificationRequest): boolean =>
    doubted && !(trigger.type === 'weekly' && notifier.keepsWeeklyTriggers);
  const { cancelFirst, set, cancelLater } = scheduleChanges(
    pending,
    plan,
    snapshot.moment,
    mayBeDead,
  );

  // One failing call must not cost the other days their reminders.
  const failures: unknown[] = [];
  const noteFailure = (error: unknown): number => failures.push(error);
  const held = new Set(pending.map(({ id }) => id));
  const hasRoomFor = (id: string): boolean => held.has(id) || held.size < REMINDER_SLOTS;
  async function cancelEach(ids: string[]): Promise<void> {
    for (const id of ids.splice(0))
      await notifier.cancel(id).then(() => held.delete(id), noteFailure);
  }

  await cancelEach(cancelFirst);
  await clearAnsweredFromTray(input).catch(noteFailure);
  for (const request of set) {
    if (!hasRoomFor(request.id)) await cancelEach(cancelLater);
    if (hasRoomFor(request.id))
      await notifier.schedule(request).then(() => held.add(request.id), noteFailure);
  }
  await cancelEach(cancelLater);
  if (failures.length > 0) throw failures[0];
}

async function clearAnsweredFromTray({ notifier, snapshot }: ReconcileInput): Promise<void> {
  for (const delivered of await notifier.tray()) {
    if (needsNoAnswer(delivered, snapshot)) await notifier.dismiss(delivered.id);
  }
}

function needsNoAnswer(
  { subject, deliveredAt }: DeliveredNotification,
  snapshot: Snapshot,
): boolean {
  if (!isAboutDose(subject)) return false;
  const { zone, today } = snapshot.moment;
  const treatment = findWritable(snapshot, subject.treatmentId);
  return !treatment || isAnswered(treatment, dayAskedAbout(subject, deliveredAt, zone), today);
}
