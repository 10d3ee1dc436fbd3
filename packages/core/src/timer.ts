import { Duration } from 'luxon';
import { LOCALE } from './day';
import { doseOn } from './doses';
import { instantOf, MINUTE_MS, SECOND_MS, stampAfter, type Moment } from './moment';
import type { DoseMark, Snapshot, TimerLength, TimerSession } from './records';
import { shownTreatment } from './tiers';

/** How long a dose, or the end of a timer, stays worth mentioning. */
const RECENT_MS = 5 * MINUTE_MS;

const isRecent = (instant: number, now: number): boolean =>
  instant <= now && now - instant < RECENT_MS;

export function timerSpan(
  durationSec: TimerLength,
  moment: Moment,
): Pick<TimerSession, 'startedAt' | 'endsAt'> {
  return { startedAt: moment.stamp, endsAt: stampAfter(moment, durationSec * SECOND_MS) };
}

/** Never more than the timer's own length, whatever has been done to the clock. */
export function remainingMs(timer: TimerSession, now: number): number {
  if (timer.state !== 'running') return 0;
  return Math.min(Math.max(instantOf(timer.endsAt) - now, 0), timer.durationSec * SECOND_MS);
}

export function isRunning(timer: TimerSession | null, now: number): boolean {
  return timer !== null && remainingMs(timer, now) > 0;
}

export function endedRecently(timer: TimerSession, now: number): boolean {
  return timer.state !== 'cancelled' && isRecent(instantOf(timer.endsAt), now);
}

/** The session as it should be stored now, or null when the stored one is still right. */
export function settleTimer(timer: TimerSession | null, moment: Moment): TimerSession | null {
  if (timer?.state !== 'running') return null;
  if (!isRunning(timer, moment.now)) return { ...timer, state: 'completed' };
  // The clock went back, so the time already waited is unknown. Starting over is never too short.
  if (moment.now < instantOf(timer.startedAt))
    return { ...timer, ...timerSpan(timer.durationSec, moment) };
  return null;
}

export function formatCountdown(seconds: number): string {
  return Duration.fromObject({ seconds }, { locale: LOCALE }).toFormat('mm:ss');
}

/** The dose that a timer started now would belong to. */
export function doseJustTaken(snapshot: Snapshot): DoseMark | undefined {
  const treatment = shownTreatment(snapshot);
  const dose = treatment && doseOn(treatment, snapshot.moment.today);
  return dose && isRecent(instantOf(dose.takenAt), snapshot.moment.now) ? dose : undefined;
}

export function offersTimer(snapshot: Snapshot): boolean {
  const dose = doseJustTaken(snapshot);
  return dose !== undefined && snapshot.timer?.doseLogId !== dose.id;
}
