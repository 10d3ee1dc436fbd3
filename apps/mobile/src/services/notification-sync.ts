import type { NotificationRequest, Snapshot } from '@holdwell/core';
import type { Channel, NotificationAccess, Notifier } from '../platform/notifier';
import { reconcileReminders } from './reconcile-reminders';
import { reconcileTimer } from './reconcile-timer';

export type { Channel };

/** Why a channel may not ring on time, worst first. */
export type DeliveryProblem = 'blocked' | 'askable' | 'failed' | 'muted' | 'inexact';
export type DeliveryReport = (channel: Channel, problems: DeliveryProblem[]) => void;

export interface ReconcileInput {
  notifier: Notifier;
  snapshot: Snapshot;
  access: NotificationAccess;
  pending: NotificationRequest[];
  /** The pending list may show alarms that are dead, or set by an earlier clock. */
  doubted: boolean;
}

export interface NotificationSync {
  request(): void;
  /** Makes the next reconcile set again whatever the phone may have lost. */
  doubtPending(): void;
  hasFailed(): boolean;
  idle(): Promise<void>;
}

function problemsWith(access: NotificationAccess, channel: Channel): DeliveryProblem[] {
  if (access.status !== 'granted') return [access.status];
  const problems: DeliveryProblem[] = [];
  if (access.muted.includes(channel)) problems.push('muted');
  if (!access.exactAlarms) problems.push('inexact');
  return problems;
}

/** Two queues, so that the timer never waits behind the reminders. */
export function createNotificationSync(
  notifier: Notifier,
  current: () => Snapshot,
  report: DeliveryReport,
): NotificationSync {
  /** Runs one reconcile at a time, and again if it was asked to meanwhile. */
  function createQueue(
    channel: Channel,
    reconcile: (input: ReconcileInput) => Promise<void>,
  ): NotificationSync {
    let running: Promise<void> | undefined;
    let requested = false;
    let inDoubt = false;
    let failed = false;

    async function runOnce(): Promise<void> {
      const doubted = inDoubt;
      inDoubt = false;
      let problems: DeliveryProblem[] = [];
      try {
        const [access, pending] = await Promise.all([notifier.permission(), notifier.pending()]);
        problems = problemsWith(access, channel);
        await reconcile({ notifier, snapshot: current(), access, pending, doubted });
        failed = false;
      } catch {
        failed = true;
        inDoubt ||= doubted;
      }
      report(channel, failed ? ['failed', ...problems] : problems);
    }

    async function drain(): Promise<void> {
      while (requested) {
        requested = false;
        await runOnce();
        // The phone may be pocketed at once, so the first retry does not wait.
        if (failed) await runOnce();
      }
      running = undefined;
    }

    return {
      request() {
        requested = true;
        running ??= drain();
      },
      doubtPending() {
        inDoubt = true;
      },
      hasFailed: () => failed,
      idle: async () => running,
    };
  }

  const queues = [
    createQueue('timer', reconcileTimer),
    createQueue('reminders', reconcileReminders),
  ];
  return {
    request: () => queues.forEach((queue) => queue.request()),
    doubtPending: () => queues.forEach((queue) => queue.doubtPending()),
    hasFailed: () => queues.some((queue) => queue.hasFailed()),
    async idle() {
      await Promise.all(queues.map((queue) => queue.idle()));
    },
  };
}
