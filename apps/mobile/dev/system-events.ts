import type { Sql } from '../src/platform/device';
import { expoDevice } from '../src/platform/expo-device';
import { useDevSettings } from './dev-settings';

let onReturn: (() => Promise<void>) | undefined;

export function onReturnToApp(listener: () => Promise<void>): void {
  onReturn = listener;
  expoDevice.onForeground(listener);
}

/** As if the user had come back from the system's settings or the store. */
export async function returnToApp(): Promise<void> {
  await onReturn?.();
}

/** The real database, on a disk that the dev panel can fill. */
export async function openFillableDatabase(): Promise<Sql> {
  const sql = await expoDevice.openDatabase();
  return {
    ...sql,
    async run(statement, parameters) {
      if (useDevSettings.getState().disk === 'full') throw new Error('database or disk is full');
      return sql.run(statement, parameters);
    },
  };
}
