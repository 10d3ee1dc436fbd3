import { NewerDatabaseError } from '../db/database';
import type { Device } from '../platform/device';
import { checkPremium } from './premium';
import { resume, watchClock } from './refresh';
import { handleResponse } from './responses';
import { createRuntime, type Presenter, type Runtime } from './runtime';

export type StartFailure = 'newer' | 'inUse' | 'unreadable';

/** Resolves as soon as the records can be shown. Notifications and Billing catch up behind. */
export async function startApp(device: Device, presenter: Presenter): Promise<Runtime> {
  const app = await createRuntime(device, presenter);

  const catchUp = async (): Promise<void> => {
    await Promise.all([resume(app), checkPremium(app)]);
  };
  device.notifier.onResponse((response) => handleResponse(app, response));
  device.onForeground(catchUp);
  watchClock(app);
  void catchUp();
  // An export that will not go now is tried again by the next launch, export or Delete all.
  device.exportFiles.removeAll().catch(() => {});
  return app;
}

export function startFailureOf(error: unknown): StartFailure {
  if (error instanceof NewerDatabaseError) return 'newer';
  return /database is locked|access handle/i.test(String(error)) ? 'inUse' : 'unreadable';
}
