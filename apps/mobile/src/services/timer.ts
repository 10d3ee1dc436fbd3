import {
  doseJustTaken,
  isRunning,
  timerSpan,
  type Snapshot,
  type TimerLength,
} from '@holdwell/core';
import { insertRow, updateRow } from '../db/rows';
import type { Sql } from '../platform/device';
import type { Runtime } from './runtime';

/** Replaces any timer that is running. */
export function startTimer(app: Runtime, durationSec: TimerLength): Promise<void> {
  return app.write(async (sql, before) => {
    await stopTimer(sql, before);
    await insertRow(sql, 'timers', {
      id: app.device.newId(),
      durationSec,
      ...timerSpan(durationSec, before.moment),
      state: 'running',
      doseLogId: doseJustTaken(before)?.id ?? null,
    });
  });
}

export function cancelTimer(app: Runtime): Promise<void> {
  return app.write(stopTimer);
}

export async function stopTimer(sql: Sql, { timer, moment }: Snapshot): Promise<void> {
  if (timer?.state !== 'running') return;
  await updateRow(sql, 'timers', timer.id, {
    state: isRunning(timer, moment.now) ? 'cancelled' : 'completed',
  });
}
