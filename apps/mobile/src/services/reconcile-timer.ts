import {
  endedRecently,
  instantOf,
  isRunning,
  ringsTheSame,
  TIMER_NOTIFICATION_ID,
  triggerAt,
  type NotificationRequest,
  type TimerSession,
} from '@holdwell/core';
import { strings } from '../i18n';
import type { ReconcileInput } from './notification-sync';

function alarmFor(timer: TimerSession): NotificationRequest {
  return {
    id: TIMER_NOTIFICATION_ID,
    subject: { kind: 'timer', timerId: timer.id },
    trigger: triggerAt(instantOf(timer.endsAt)),
    ...strings.notifications.timer(timer.durationSec),
  };
}

/** Makes the phone's one timer notification match the stored session. */
export async function reconcileTimer({
  notifier,
  snapshot,
  access,
  pending,
  doubted,
}: ReconcileInput): Promise<void> {
  const { timer, moment } = snapshot;
  const running = isRunning(timer, moment.now);
  const shouldRing =
    timer && access.status === 'granted' && (running || endedRecently(timer, moment.now));
  const wanted = shouldRing ? alarmFor(timer) : undefined;
  const held = pending.find(({ id }) => id === TIMER_NOTIFICATION_ID);
  const inPlace = held && wanted && ringsTheSame(held, wanted);

  // Cancelled before it is replaced: if setting the new one fails, the old one must not ring early.
  if (held && !inPlace) await notifier.cancel(held.id);
  if (!wanted) return;

  if (running && (!inPlace || doubted)) {
    await notifier.schedule(wanted);
    await notifier.dismiss(TIMER_NOTIFICATION_ID);
  } else if (!running && inPlace && !access.exactAlarms) {
    // The app is awake and the alarm is late, so the app rings in its place.
    await notifier.cancel(wanted.id);
    await notifier.schedule({ ...wanted, trigger: { type: 'now' } });
  }
}
