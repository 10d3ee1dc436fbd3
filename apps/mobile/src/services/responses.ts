import {
  dayAskedAbout,
  findWritable,
  isAboutDose,
  MINUTE_MS,
  SNOOZE_MINUTES,
  snoozeInForce,
  stampAfter,
  type NotificationResponse,
  type Snapshot,
} from '@holdwell/core';
import { claimResponse, saveSnooze } from '../db/reminders';
import { updateSettings } from '../db/rows';
import type { Sql } from '../platform/device';
import { confirmDose, insertDoseTakenNow } from './doses';
import type { AppEvent, Runtime } from './runtime';

/** Acts on a press on a notification, once: the press and its effect commit together. */
export async function handleResponse(app: Runtime, response: NotificationResponse): Promise<void> {
  try {
    const press = await app.write(async (sql, before) =>
      (await claimResponse(sql, response))
        ? { outcome: await actOn(app, response, sql, before) }
        : null,
    );
    if (!press) return;
    app.announce({
      type: 'notificationOpened',
      screen: response.subject.kind === 'timer' ? 'timer' : 'home',
    });
    if (press.outcome?.type === 'doseLogged') confirmDose(app, press.outcome.dose);
    else if (press.outcome) app.announce(press.outcome);
  } catch (error) {
    app.announce({ type: 'failed', error, retry: () => handleResponse(app, response) });
    return;
  }
  // Android leaves a notification in the tray after a button press. One that stays there is harmless.
  await app.device.notifier.dismiss(response.id).catch(() => {});
}

async function actOn(
  app: Runtime,
  { subject, deliveredAt, action }: NotificationResponse,
  sql: Sql,
  before: Snapshot,
): Promise<AppEvent | null> {
  if (!isAboutDose(subject)) return null;
  const treatment = findWritable(before, subject.treatmentId);
  if (!treatment) return null;
  await updateSettings(sql, { activeTreatmentId: treatment.id });

  const { moment } = before;
  const day = dayAskedAbout(subject, deliveredAt, moment.zone);
  switch (action) {
    case 'open':
      return null;
    case 'log': {
      if (day < moment.today) return { type: 'doseDayUnclear', treatmentId: treatment.id, day };
      const dose = await insertDoseTakenNow(sql, app.device.newId(), treatment.id, moment);
      return dose && { type: 'doseLogged', dose };
    }
    case 'snooze': {
      const snooze = { day, until: stampAfter(moment, SNOOZE_MINUTES * MINUTE_MS) };
      if (!snoozeInForce({ ...treatment, snooze }, before)) return null;
      await saveSnooze(sql, treatment.id, snooze);
      return { type: 'snoozed', until: snooze.until };
    }
  }
}
