import {
  momentAt,
  type Day,
  type DoseLog,
  type Moment,
  type Snapshot,
  type Stamp,
} from '@holdwell/core';
import type { Database } from '../db/database';
import { loadSnapshot } from '../db/snapshot';
import type { Device, Sql } from '../platform/device';
import {
  createNotificationSync,
  type DeliveryReport,
  type NotificationSync,
} from './notification-sync';

/** What the user should hear about, whichever screen is open. */
export type AppEvent =
  | { type: 'doseLogged'; dose: DoseLog }
  | { type: 'doseDayUnclear'; treatmentId: string; day: Day }
  | { type: 'snoozed'; until: Stamp }
  | { type: 'notificationOpened'; screen: 'home' | 'timer' }
  | { type: 'timerEnded' }
  | { type: 'failed'; error: unknown; retry: () => Promise<void> };

export interface Presenter {
  showSnapshot(snapshot: Snapshot): void;
  showDelivery: DeliveryReport;
  announce(event: AppEvent): void;
}

/** What every use case is handed. */
export interface Runtime {
  device: Device;
  notifications: NotificationSync;
  announce: Presenter['announce'];
  /** The state as of the last write or refresh. */
  stored(): Snapshot;
  /** Shows the stored state at the present moment, and brings the notifications in line with it. */
  showCurrent(): void;
  read: Database['read'];
  /** The one write path: the change commits, and only then is it shown. */
  write<Result>(change: (sql: Sql, before: Snapshot) => Promise<Result>): Promise<Result>;
  /** Resolves when no write or notification work is left. */
  idle(): Promise<void>;
}

export async function createRuntime(
  device: Device,
  database: Database,
  presenter: Presenter,
): Promise<Runtime> {
  const lookAtClock = (): Moment => momentAt(device.clock.now(), device.clock.zone());
  let snapshot = await database.read((sql) => loadSnapshot(sql, lookAtClock()));
  presenter.showSnapshot(snapshot);

  const current = (): Snapshot => ({ ...snapshot, moment: lookAtClock() });
  const notifications = createNotificationSync(device.notifier, current, presenter.showDelivery);
  function showCurrent(): void {
    presenter.showSnapshot(current());
    notifications.request();
  }

  return {
    device,
    notifications,
    announce: presenter.announce,
    stored: () => snapshot,
    showCurrent,
    read: database.read,
    async write(change) {
      const { result } = await database.transact(
        async (sql) => {
          const before = current();
          // Read inside the transaction, so that a change which cannot be shown is not kept.
          return {
            result: await change(sql, before),
            after: await loadSnapshot(sql, before.moment),
          };
        },
        ({ after }) => (snapshot = after),
      );
      showCurrent();
      return result;
    },
    async idle() {
      await database.read(async () => {});
      await notifications.idle();
    },
  };
}
