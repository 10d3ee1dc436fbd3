import {
  dayAskedAbout,
  findWritable,
  isAboutDose,
  MINUTE_MS,
  SNOOZE_MINUTES,
  snoozeInForce,
  stampAfter,
  type NotificationResponse,
} from '@holdwell/core';
import { claimResponse, saveSnooze } from '../db/reminders';
import { updateSettings } from '../db/rows';
import { doseTakenNow } from './doses';
import type { Change, Runtime } from './runtime';

export async function handleResponse(app: Runtime, response: NotificationResponse): Promise<void> {
  try {
    const isFirstTime = await app.write(async (sql, before, tell) => {
      // The press and its effect commit together, so a replay can have none.
      if (!(await claimResponse(sql, response))) return false;
      await effectOf(app, response)(sql, before, tell);
      return true;
    });
    // Android leaves a notification in the tray after a button press. One that stays there is harmless.
    if (isFirstTime) await app.device.notifier.dismiss(response.id).catch(() => {});
  } catch (error) {
    app.announce({ type: 'failed', error, retry: () => handleResponse(app, response) });
  }
}

function effectOf(
  app: Runtime,
  { subject, deliveredAt, action }: NotificationResponse,
): Change<void> {
  return async (sql, before, tell) => {
    tell({ type: 'notificationOpened', screen: subject.kind === 'timer' ? 'timer' : 'home' });
    if (!isAboutDose(subject)) return;
    const treatment = findWritable(before, subject.treatmentId);
    if (!treatment) return;
    await updateSettings(sql, { activeTreatmentId: treatment.id });

    const { moment } = before;
    const day = dayAskedAbout(subject, deliveredAt, moment.zone);
    const snooze = { day, until: stampAfter(moment, SNOOZE_MINUTES * MINUTE_MS) };
    if (action === 'log' && day < moment.today) {
      tell({ type: 'doseDayUnclear', treatmentId: treatment.id, day });
    } else if (action === 'log') {
      await doseTakenNow(app, treatment.id)(sql, before, tell);
    } else if (action === 'snooze' && snoozeInForce({ ...treatment, snooze }, before)) {
      await saveSnooze(sql, treatment.id, snooze);
      tell({ type: 'snoozed', until: snooze.until });
    }
  };
}
