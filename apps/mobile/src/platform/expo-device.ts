import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AppState } from 'react-native';
import type { Device } from './device';
import { openExpoSqlite } from './expo-sqlite';
import { systemClock } from './system-clock';

/** A phone that cannot vibrate still shows the result. */
const ignore = (): void => {};

/** The adapters that work alike on a phone and in a browser. */
export const expoDevice: Omit<Device, 'notifier' | 'exportFiles'> = {
  openDatabase: openExpoSqlite,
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
