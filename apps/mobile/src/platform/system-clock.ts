import { getCalendars } from 'expo-localization';
import type { Clock } from './device';

export const systemClock: Clock = {
  now: () => Date.now(),
  // Hermes's Date can keep the old zone after a flight, so the system is asked each time.
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
  after(milliseconds, callback) {
    const timeout = setTimeout(callback, milliseconds);
    return () => clearTimeout(timeout);
  },
};
