import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import type { Device } from './device';
import { systemClock } from './system-clock';

/** A phone that cannot vibrate still shows the result. */
const ignore = (): void => {};

/** The adapters that work alike on a phone and in a browser. */
export const expoDevice: Omit<Device, 'notifier' | 'exportFiles'> = {
  async openDatabase() {
    const database = await openDatabaseAsync('holdwell.db');
    return {
      exec: (statements) => database.execAsync(statements),
      run: (statement, parameters) => database.runAsync(statement, parameters),
      all: (query, parameters) => database.getAllAsync(query, parameters),
    };
  },
  clock: systemClock,
  haptics: {
    doseLogged: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
    timerDone: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  },
  newId: () => randomUUID(),
  onForeground(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void listener();
    });
  },
};
