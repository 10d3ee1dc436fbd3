import {
  endedRecently,
  isRunning,
  MINUTE_MS,
  remainingMs,
  SECOND_MS,
  settleTimer,
} from '@holdwell/core';
import { updateRow } from '../db/rows';
import type { Runtime } from './runtime';

const RETRY_MS = 5 * SECOND_MS;
/** A longer gap between two looks at the clock means that it was changed, or that the app slept. */
const LONGEST_TICK_MS = 10 * SECOND_MS;

/** Brings the timer, the screens and the notifications up to the present. */
export async function refresh(app: Runtime): Promise<void> {
  try {
    await app.write(async (sql, { timer, moment }, tell) => {
      const settled = settleTimer(timer, moment);
      if (!settled) return;
      await updateRow(sql, 'timers', settled.id, settled);
      if (endedRecently(settled, moment.now)) tell({ type: 'timerEnded' });
    });
  } catch (error) {
    // Even with storage failing, yesterday's dose must not pass for today's.
    app.showCurrent();
    app.announce({ type: 'failed', error, retry: () => refresh(app) });
  }
}

/** A refresh after time away, in which the phone may have dropped or shifted its alarms. */
export function resume(app: Runtime): Promise<void> {
  app.notifications.doubtPending();
  return refresh(app);
}

/** Refreshes on each new minute (so at midnight), when the timer ends, and when the clock or zone jumps. */
export function watchClock(app: Runtime): void {
  const { clock } = app.device;

  function waitForTick(then: number, zoneThen: string): void {
    const { timer } = app.stored();
    const untilTimerEnds = (timer && remainingMs(timer, then)) || Infinity;
    clock.after(Math.min(SECOND_MS - (then % SECOND_MS), untilTimerEnds), () => {
      const [now, zone] = [clock.now(), clock.zone()];
      if (zone !== zoneThen || now < then || now - then > LONGEST_TICK_MS) void resume(app);
      else if (isRefreshDue(app, then, now)) void refresh(app);
      waitForTick(now, zone);
    });
  }
  waitForTick(clock.now(), app.stored().moment.zone);
}

function isRefreshDue(app: Runtime, then: number, now: number): boolean {
  const { timer } = app.stored();
  const period = app.notifications.hasFailed() ? RETRY_MS : MINUTE_MS;
  const timerEnded = isRunning(timer, then) && !isRunning(timer, now);
  return timerEnded || Math.floor(now / period) !== Math.floor(then / period);
}
