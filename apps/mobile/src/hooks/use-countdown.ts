import { remainingMs, SECOND_MS, type TimerSession } from '@holdwell/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from './use-app';

/** The seconds left, rounded up. Each value is read from the clock; none is counted. */
export function useCountdown(timer: TimerSession | null): number {
  const { clock } = useRuntime().device;
  const left = useCallback(() => (timer ? remainingMs(timer, clock.now()) : 0), [clock, timer]);

  const subscribe = useCallback(
    (notify: () => void) => {
      let cancel: (() => void) | undefined;
      function tick(): void {
        notify();
        if (left() > 0) cancel = clock.after(left() % SECOND_MS || SECOND_MS, tick);
      }
      tick();
      return () => cancel?.();
    },
    [clock, left],
  );

  return useSyncExternalStore(subscribe, () => Math.ceil(left() / SECOND_MS));
}
