import { readsTheSame, Refusal } from '@holdwell/core';
import { eraseAllRows } from '../db/rows';
import { strings } from '../i18n';
import { ONBOARDING_DEFAULTS } from './onboarding';
import type { Runtime } from './runtime';
import { insertTreatment } from './treatments';

export async function deleteAllData(app: Runtime, confirmation: string): Promise<void> {
  if (!readsTheSame(confirmation, strings.deleteAll.word))
    throw new Refusal('notConfirmed', 'confirmation');
  await app.device.exportFiles.removeAll();
  await app.write(async (sql, before) => {
    await eraseAllRows(sql);
    await insertTreatment(
      app,
      sql,
      { ...before, treatments: [] },
      { ...ONBOARDING_DEFAULTS, remind: false },
    );
  });
  await app.notifications.idle();
  await clearNotifications(app);
}

async function clearNotifications(app: Runtime): Promise<void> {
  try {
    await app.device.notifier.cancelAll();
    // A retry can come after a new reminder has been set.
    app.notifications.request();
  } catch (error) {
    app.announce({ type: 'failed', error, retry: () => clearNotifications(app) });
  }
}
