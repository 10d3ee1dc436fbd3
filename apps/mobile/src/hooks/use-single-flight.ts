import { useRef } from 'react';

/** Drops the calls that come while an earlier one is still at work, as a double tap's second does. */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const working = useRef(false);
  return async (...args) => {
    if (working.current) return;
    working.current = true;
    await action(...args).finally(() => (working.current = false));
  };
}
