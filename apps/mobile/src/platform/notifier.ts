import type {
  DeliveredNotification,
  NotificationRequest,
  NotificationResponse,
} from '@holdwell/core';

export type Channel = 'reminders' | 'timer';

export interface NotificationAccess {
  /** `askable`: the system will still show its prompt. `blocked`: only its settings can help. */
  status: 'granted' | 'askable' | 'blocked';
  exactAlarms: boolean;
  muted: Channel[];
}

/** The phone's local notifications. */
export interface Notifier {
  /** Whether a weekly trigger that `pending` lists is sure to be alive and on local time. */
  readonly keepsWeeklyTriggers: boolean;

  /** Replaces any request with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Empties the tray too. */
  cancelAll(): Promise<void>;
  pending(): Promise<NotificationRequest[]>;

  permission(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  requestExactAlarms(): Promise<void>;
  openSettings(): Promise<void>;

  tray(): Promise<DeliveredNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Also reports the press that launched the app. One press may be reported many times. */
  onResponse(listener: (response: NotificationResponse) => Promise<void>): void;
}
