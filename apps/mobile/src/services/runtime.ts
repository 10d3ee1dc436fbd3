import { momentAt, type Day, type DoseLog, type Snapshot, type Stamp } from '@holdwell/core';
import { prepareDatabase, type Database } from '../db/database';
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

/** `tell` holds an event back until the change has committed. */
export type Change<Result> = (
  sql: Sql,
  before: Snapshot,
  tell: (event: AppEvent) => void,
) => Promise<Result>;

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
  write<Result>(change: Change<Result>): Promise<Result>;
  /** Resolves when no write or notification work is left. */
  idle(): Promise<void>;
}

export async function createRuntime(device: Device, presenter: Presenter): Promise<Runtime> {
  const { clock, haptics, notifier } = device;
  const database = await prepareDatabase(await device.openDatabase());
  let snapshot = await database.read((sql) =>
    loadSnapshot(sql, momentAt(clock.now(), clock.zone())),
  );
  presenter.showSnapshot(snapshot);

  const current = (zone = clock.zone()): Snapshot => ({
    ...snapshot,
    moment: momentAt(clock.now(), zone),
  });
  // Asking for the zone is slow, and a reconcile always follows a write that has just asked.
  const notifications = createNotificationSync(
    notifier,
    () => current(snapshot.moment.zone),
    presenter.showDelivery,
  );

  function announce(event: AppEvent): void {
    presenter.announce(event);
    if (event.type === 'doseLogged') haptics.doseLogged();
    if (event.type === 'timerEnded') haptics.timerDone();
  }

  function show(latest: Snapshot, events: AppEvent[]): void {
    snapshot = latest;
    presenter.showSnapshot(latest);
    events.forEach(announce);
    notifications.request();
  }

  return {
    device,
    notifications,
    announce,
    stored: () => snapshot,
    showCurrent: () => show(current(), []),
    read: database.read,
    async write(change) {
      const events: AppEvent[] = [];
      const { result } = await database.transact(
        async (sql) => {
          const before = current();
          const result = await change(sql, before, (event) => events.push(event));
          // Read inside the transaction, so that a change which cannot be shown is not kept.
          return { result, after: await loadSnapshot(sql, before.moment) };
        },
        ({ after }) => show(after, events),
      );
      return result;
    },
    async idle() {
      await database.read(async () => {});
      await notifications.idle();
    },
  };
}
