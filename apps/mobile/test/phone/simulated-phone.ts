import type { NotificationRequest, NotificationResponse, Trigger } from '@holdwell/core';
import type { NotificationAccess } from '../../src/platform/notifier';
import { DAY, dayAfter, occurrences, wallClock } from './wall-clock';

interface Alarm {
  request: NotificationRequest;
  dueAt: number;
  /** Still listed, but it will never ring. */
  dead: boolean;
}

export interface Delivery {
  request: NotificationRequest;
  dueAt: number;
  deliveredAt: number;
}

/** Plain data, so that it can outlive a page. */
export interface PhoneState extends NotificationAccess {
  system: 'ios' | 'android';
  /** How late Android delivers while exact alarms are off. */
  lateBy: number;
  alarms: Alarm[];
  tray: Delivery[];
  /** Replayed to every launch. */
  lastResponse: NotificationResponse | null;
}

export function newPhoneState(system: PhoneState['system']): PhoneState {
  return {
    system,
    status: 'askable',
    exactAlarms: true,
    muted: [],
    lateBy: 0,
    alarms: [],
    tray: [],
    lastResponse: null,
  };
}

/** The system's side of notifications, with each platform's faults. It knows nothing of the app's plan. */
export class SimulatedPhone {
  onDelivery?: (delivery: Delivery) => void;
  onResponse?: (response: NotificationResponse) => Promise<void>;

  constructor(
    readonly state: PhoneState,
    private readonly clock: { now(): number; zone(): string },
  ) {}

  add(request: NotificationRequest): void {
    const { state } = this;
    const now = this.clock.now();
    if (request.trigger.type === 'now')
      return this.deliver({ request, dueAt: now, deliveredAt: now });

    const dueAt = this.nextTurn(request.trigger, now);
    if (dueAt <= now && state.system === 'ios')
      throw new Error('The time interval must be greater than 0');
    this.remove(request.id);
    if (dueAt <= now || (state.system === 'ios' && state.alarms.length >= 64)) return;
    if (state.alarms.length >= 500)
      throw new Error('Maximum limit of concurrent alarms 500 reached');
    state.alarms.push({ request, dueAt, dead: false });
  }

  remove(id: string): void {
    this.state.alarms = this.state.alarms.filter(({ request }) => request.id !== id);
  }

  dismiss(id: string): void {
    this.state.tray = this.state.tray.filter(({ request }) => request.id !== id);
  }

  /** Delivers, in order, whatever has fallen due. */
  catchUp(until: number = this.clock.now()): void {
    const { state } = this;
    const lateBy = state.exactAlarms ? 0 : state.lateBy;
    for (;;) {
      const [alarm] = state.alarms
        .filter(({ dead, dueAt }) => !dead && dueAt + lateBy <= until)
        .sort((a, b) => a.dueAt - b.dueAt);
      if (!alarm) return;
      const { request, dueAt } = alarm;
      if (request.trigger.type === 'weekly')
        alarm.dueAt = this.nextTurn(request.trigger, dueAt + lateBy);
      else this.remove(request.id);
      this.deliver({ request, dueAt, deliveredAt: dueAt + lateBy });
    }
  }

  /** What would ring if the app were never opened again. */
  forecast(days: number): Delivery[] {
    const deliveries: Delivery[] = [];
    const twin = new SimulatedPhone(
      { ...this.state, alarms: this.state.alarms.map((alarm) => ({ ...alarm })) },
      this.clock,
    );
    twin.onDelivery = (delivery) => deliveries.push(delivery);
    twin.catchUp(this.clock.now() + days * DAY);
    return deliveries;
  }

  async press(id: string, action: NotificationResponse['action']): Promise<void> {
    const delivery = this.state.tray.find(({ request }) => request.id === id);
    if (!delivery) throw new Error(`The tray holds no notification with the id ${id}`);
    if (this.state.system === 'ios' || action === 'open') this.dismiss(id);
    this.state.lastResponse = {
      id,
      action,
      subject: delivery.request.subject,
      deliveredAt: delivery.deliveredAt,
    };
    await this.onResponse?.(this.state.lastResponse);
  }

  forceStop(): void {
    if (this.state.system === 'ios') return;
    this.state.tray = [];
    for (const alarm of this.state.alarms) alarm.dead = true;
  }

  setExactAlarms(allowed: boolean): void {
    if (this.state.system === 'ios') return;
    if (this.state.exactAlarms && !allowed) this.forceStop();
    this.state.exactAlarms = allowed;
  }

  /** Android sets every alarm afresh at boot, unless the app was force-stopped. */
  reboot(): void {
    if (this.state.system === 'ios') return;
    this.state.tray = [];
    for (const { request, dead } of [...this.state.alarms]) if (!dead) this.add(request);
  }

  /**
   * After a change of zone, or of clock by `shift`. Android keeps every instant as it was. iOS follows
   * the wall clock with weekly triggers, and counts elapsed time for single dates.
   */
  timeChanged(shift: number): void {
    if (this.state.system === 'android') return;
    for (const alarm of this.state.alarms) {
      const { trigger } = alarm.request;
      alarm.dueAt =
        trigger.type === 'weekly' ? this.nextTurn(trigger, this.clock.now()) : alarm.dueAt + shift;
    }
  }

  private deliver(delivery: Delivery): void {
    if (this.state.status !== 'granted') return;
    this.dismiss(delivery.request.id);
    this.state.tray.push(delivery);
    this.onDelivery?.(delivery);
  }

  private nextTurn(trigger: Exclude<Trigger, { type: 'now' }>, after: number): number {
    const onIos = this.state.system === 'ios';
    if (trigger.type === 'date') return onIos ? trigger.at - (trigger.at % 1000) : trigger.at;

    const zone = this.clock.zone();
    const { day, weekday } = wallClock(after, zone);
    for (let ahead = (trigger.weekday + 7 - weekday) % 7; ; ahead += 7) {
      const { instants } = occurrences(dayAfter(day, ahead), trigger.time, zone);
      // Android can ring in both passes of a repeated hour.
      const next = (onIos ? instants.slice(0, 1) : instants).find((instant) => instant > after);
      if (next !== undefined) return next;
    }
  }
}
