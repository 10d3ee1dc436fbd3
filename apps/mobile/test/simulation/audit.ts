import { DAY, occurrences, wallClock } from '../phone/wall-clock';
import { readWishes, remindersDue, wishedTime } from './expectations';

export const FAULTS = ['missed', 'doubled', 'wrongly fired'];
const CLOCK_CHANGE = 'a time that a clock change skips or repeats';

/** Holds what the phone delivers against what the user is owed. */
export class Audit {
  counts = {};
  faults = [];
  /** What has happened since the last finished reconcile that the app could not yet answer. */
  disturbance = null;
  owed = new Map();
  rung = new Set();
  snoozes = new Map();

  constructor(private phone) {
    phone.os.onDelivery = (delivery) => this.judge(delivery);
    this.reconciled();
  }

  count(name, amount = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + amount;
  }

  fault(kind, what, excuse) {
    const cause = this.disturbance ?? excuse;
    this.count(cause ? `${cause}: ${kind}` : kind);
    if (!cause) this.faults.push(`${kind}: ${what}`);
  }

  disturb(cause) {
    this.disturbance ??= cause;
    this.snoozes.forEach((snooze) => (snooze.excuse ??= cause));
  }

  /** A day that comes round again by a flight or a changed clock is owed its reminder again. */
  timeJumped(cause) {
    this.disturb(cause);
    this.rung.clear();
    this.owed.forEach((_, key) => this.fault('missed', key));
    this.owed.clear();
    this.snoozes.forEach((snooze) => (snooze.timeJump = cause));
  }

  recordsChanged() {
    this.wishes = readWishes(this.phone.sqlite);
    const today = wallClock(this.phone.now, this.phone.zone).day;
    this.snoozes.forEach((snooze, treatmentId) => {
      const wish = this.wishes.find(({ id }) => id === treatmentId);
      snooze.wanted =
        wishedTime(wish, snooze.day) &&
        ![...wish.logged].some((day) => day > snooze.day && day <= today);
    });
  }

  /** Setting an alarm afresh drops a delivery that was due but had not come yet. */
  dropLateOnes(cause) {
    const late = [...this.owed.values(), ...this.snoozes.values()].filter(
      ({ at }) => at <= this.phone.now,
    );
    for (const each of late) each.excuse ??= cause;
  }

  reconciled() {
    const { now, os } = this.phone;
    this.recordsChanged();
    this.dropLateOnes('Android was delivering late, and the app was opened first');
    this.disturbance = null;

    const held = os.state.alarms.filter(({ request }) => request.subject.treatmentId);
    const lastHeld = Math.max(...held.map(({ dueAt }) => dueAt));
    this.coveredUntil = held.length >= 62 ? lastHeld - DAY : now + 90 * DAY;
  }

  snoozed(treatmentId, day) {
    this.snoozes.set(treatmentId, { day, at: this.phone.now + 30 * 60_000, rung: false });
  }

  /** Wraps every passing of time. */
  async during(milliseconds, pass) {
    const { now, zone, os } = this.phone;
    const allowed = os.state.status === 'granted';
    if (allowed)
      remindersDue(this.wishes, zone, now, now + milliseconds).forEach((due) =>
        this.owed.set(due.key, due),
      );
    await pass();
    this.count('days', milliseconds / DAY);

    const overdue = (at) => at + (os.state.exactAlarms ? 0 : os.state.lateBy) <= this.phone.now;
    for (const [key, { at, irregular, excuse }] of this.owed) {
      if (!overdue(at)) continue;
      this.owed.delete(key);
      const tooFar =
        at > this.coveredUntil && 'a date past 90 days unopened, or past the 64 requests';
      this.fault('missed', key, irregular ? CLOCK_CHANGE : (excuse ?? tooFar));
    }
    for (const [id, snooze] of this.snoozes) {
      if (snooze.rung || snooze.counted || !overdue(snooze.at)) continue;
      snooze.counted = true;
      if (allowed && snooze.wanted) this.fault('missed', `the snooze of ${id}`, snooze.excuse);
    }
  }

  judge({ request: { subject }, dueAt }) {
    if (subject.kind === 'snooze') return this.judgeSnooze(subject, dueAt);
    if (subject.kind !== 'reminder') return;
    const { zone } = this.phone;
    const { day, time: rungAt } = wallClock(dueAt, zone);
    const time = wishedTime(
      this.wishes.find(({ id }) => id === subject.treatmentId),
      day,
    );
    const key = `${subject.treatmentId} ${day} ${time}`;
    const wished = time && occurrences(day, time, zone);

    if (!wished?.instants.includes(dueAt))
      return this.fault('wrongly fired', `${key} at ${rungAt}`);
    if (this.rung.has(key)) return this.fault('doubled', key, wished.irregular && CLOCK_CHANGE);
    this.rung.add(key);
    this.owed.delete(key);
    this.count('reminders delivered');
  }

  judgeSnooze({ treatmentId, day }, dueAt) {
    const snooze = this.snoozes.get(treatmentId);
    const what = `the snooze of ${treatmentId} for ${day}`;
    // Across a change of clock, thirty minutes later is no longer the instant that was planned.
    const onTime = snooze?.at === dueAt || snooze?.timeJump;
    if (!snooze?.wanted || !onTime) return this.fault('wrongly fired', what);
    if (snooze.rung) return this.fault('doubled', what, snooze.timeJump);
    snooze.rung = true;
    this.count('snoozes delivered');
  }
}
