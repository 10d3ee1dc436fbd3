import { finishOnboarding, ONBOARDING_DEFAULTS } from '../../src/services/onboarding';
import { editReminder } from '../../src/services/reminders';
import { startApp } from '../../src/services/start';
import { addTreatment } from '../../src/services/treatments';
import { createMemoryNotifier } from '../phone/memory-notifier';
import { newPhoneState, SimulatedPhone } from '../phone/simulated-phone';
import { occurrences, wallClock } from '../phone/wall-clock';
import { openSqlite } from './node-sqlite';

/** The real services and SQL on a simulated phone, whose clock moves only when it is told to. */
export class TestPhone {
  /** Asked before each database and Notifier call. It may answer 'fail' or 'kill'. */
  fault = () => undefined;
  calls = [];
  events = [];
  haptics = [];
  delivery = {};
  files = new Map();
  shared = [];
  mostPending = 0;
  storeSaysPremium = false;
  billing = { getStatus: async () => ({ isPremium: this.storeSaysPremium }) };
  process = null;
  ids = 0;

  /** The default start is a Monday, an hour before the default reminder. */
  constructor({
    system = 'android',
    zone = 'Asia/Tokyo',
    at = '2027-01-11T07:00',
    file = undefined,
  } = {}) {
    this.zone = zone;
    this.now = this.instant(at);
    this.sqlite = openSqlite(file);
    this.os = new SimulatedPhone(newPhoneState(system), {
      now: () => this.now,
      zone: () => this.zone,
    });
  }

  static async onboarded(options = {}) {
    const phone = new TestPhone(options);
    await phone.launch();
    await phone.do(finishOnboarding, ONBOARDING_DEFAULTS, true);
    return phone;
  }

  get treatment() {
    return this.snapshot.treatments[0];
  }

  instant(local) {
    return occurrences(...local.split('T'), this.zone).instants[0];
  }

  kill() {
    this.process = null;
    this.os.onResponse = undefined;
    this.sqlite.dropTransaction();
  }

  async launch() {
    this.kill();
    const process = (this.process = { timeouts: new Set() });
    const whileAlive =
      (show) =>
      (...shown) =>
        this.process === process && show(...shown);
    this.app = await startApp(this.deviceFor(process), {
      showSnapshot: whileAlive((snapshot) => (this.snapshot = snapshot)),
      showDelivery: whileAlive((channel, problems) => (this.delivery[channel] = problems)),
      announce: whileAlive((event) => this.events.push(event)),
    }).catch((error) => {
      this.kill();
      throw error;
    });
    await this.settle();
  }

  /** Brings the app to the front, launching it if it is not alive. */
  async open() {
    if (!this.process) return this.launch();
    await this.process.onForeground();
    await this.settle();
  }

  /** Nothing here waits on real time, so one turn of the event loop finishes all work. */
  settle() {
    return new Promise(setImmediate);
  }

  do(service, ...args) {
    return service(this.app, ...args).finally(() => this.settle());
  }

  /** Time passes with the app asleep or dead. */
  sleep(milliseconds) {
    this.now += milliseconds;
    this.os.catchUp();
  }

  sleepUntil(local) {
    this.sleep(this.instant(local) - this.now);
  }

  /** Time passes with the app on screen. */
  async watch(milliseconds) {
    const end = this.now + milliseconds;
    for (;;) {
      const [next] = [...(this.process?.timeouts ?? [])].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) return this.sleep(end - this.now);
      this.process.timeouts.delete(next);
      this.sleep(Math.max(next.at - this.now, 0));
      next.callback();
      await this.settle();
    }
  }

  shiftClock(milliseconds) {
    this.now += milliseconds;
    this.process?.timeouts.forEach((timeout) => (timeout.at += milliseconds));
    this.os.timeChanged(milliseconds);
    this.os.catchUp();
  }

  flyTo(zone) {
    this.zone = zone;
    this.os.timeChanged(0);
  }

  async press(action, { request } = this.os.state.tray.at(-1)) {
    await this.os.press(request.id, action);
    await this.open();
  }

  async setPremium(isPremium) {
    this.storeSaysPremium = isPremium;
    await this.open();
  }

  async addSecondTreatment(name = 'Dust mite') {
    await this.setPremium(true);
    return this.do(addTreatment, { ...ONBOARDING_DEFAULTS, name, kind: 'dustMite' });
  }

  editReminder(edit) {
    return this.do(editReminder, this.treatment.id, {
      id: this.treatment.reminders[0].id,
      ...edit,
    });
  }

  describe = ({ request, deliveredAt }) => {
    const { day, time } = wallClock(deliveredAt, this.zone);
    return `${request.subject.kind} ${day} ${time}`;
  };

  upcoming(days) {
    return this.os.forecast(days).map(this.describe);
  }

  tray() {
    return this.os.state.tray.map(this.describe);
  }

  deviceFor(process) {
    const bridge = async (name, call) => {
      await null;
      const fault = this.process === process && this.fault(name);
      if (fault === 'kill') this.kill();
      if (this.process !== process) throw new Error('The app was killed');
      this.calls.push(name);
      if (fault === 'fail') throw new Error('database or disk is full');
      const result = call();
      this.mostPending = Math.max(this.mostPending, this.os.state.alarms.length);
      this.afterCall?.(name);
      return result;
    };
    const sql = (method) => (text, parameters) =>
      bridge(text, () => this.sqlite[method](text, parameters));

    return {
      openDatabase: async () => ({ exec: sql('exec'), run: sql('run'), all: sql('all') }),
      notifier: createMemoryNotifier(this.os, bridge),
      clock: {
        now: () => this.now,
        zone: () => this.zone,
        after: (milliseconds, callback) => {
          const timeout = { at: this.now + milliseconds, callback };
          process.timeouts.add(timeout);
          return () => process.timeouts.delete(timeout);
        },
      },
      haptics: {
        doseLogged: () => this.haptics.push('dose'),
        timerDone: () => this.haptics.push('timer'),
      },
      exportFiles: {
        create: async (name) => {
          const parts = [];
          this.files.set(name, parts);
          return {
            append: async (text) => parts.push(text),
            share: async () => this.shared.push({ name, text: parts.join('') }),
          };
        },
        removeAll: async () => this.files.clear(),
      },
      newId: () => `id-${++this.ids}`,
      onForeground: (listener) => (process.onForeground = listener),
      billing: this.billing,
    };
  }
}
