import { deleteDose, logDose, saveDose } from '../../src/services/doses';
import { ONBOARDING_DEFAULTS } from '../../src/services/onboarding';
import { addReminder, editReminder, sendTestReminder } from '../../src/services/reminders';
import { cancelTimer, startTimer } from '../../src/services/timer';
import { addTreatment, archiveTreatment, bringBackTreatment } from '../../src/services/treatments';
import { dayAfter, wallClock } from '../phone/wall-clock';

const MINUTE = 60_000;
const pick = (items, which) => items[which % items.length];
const treatmentOf = (phone, which) => pick(phone.snapshot.treatments, which);
const daysBack = (phone, days) => dayAfter(wallClock(phone.now, phone.zone).day, -days);

function edit(phone, which, change) {
  const { id, reminders } = treatmentOf(phone, which);
  return phone.do(editReminder, id, { id: pick(reminders, which >> 1).id, ...change });
}

/** Steps that open the app by themselves. */
export const ENTRANCES = {
  open: ({ phone }) => phone.open(),
  launch: ({ phone }) => phone.launch(),
  setTier: ({ phone }, { premium }) => phone.setPremium(premium),
  press: ({ phone }, { action }) =>
    phone.os.state.tray.length > 0 ? phone.press(action) : phone.open(),
};

/** Steps in the open app. Those that change doses tell the model what a commit must come to. */
export const ACTIONS = {
  watch: ({ phone, audit }, { seconds }) =>
    audit.during(seconds * 1000, () => phone.watch(seconds * 1000)),
  log({ phone, expectDoses }, { which }) {
    const { id } = treatmentOf(phone, which);
    expectDoses(id, { added: daysBack(phone, 0) });
    return phone.do(logDose, id);
  },
  undo({ phone, expectDoses }, { which }) {
    const { id, lastDose } = treatmentOf(phone, which);
    expectDoses(id, { removed: lastDose?.date });
    return lastDose && phone.do(deleteDose, lastDose.id);
  },
  backfill({ phone, expectDoses }, { which, daysAgo, time }) {
    const draft = {
      treatmentId: treatmentOf(phone, which).id,
      date: daysBack(phone, daysAgo),
      time,
      note: '',
    };
    expectDoses(draft.treatmentId, { added: draft.date });
    return phone.do(saveDose, draft);
  },
  editDose({ phone, expectDoses }, { which, daysAgo, time }) {
    const { id: treatmentId, lastDose } = treatmentOf(phone, which);
    const date = daysBack(phone, daysAgo);
    expectDoses(treatmentId, { removed: lastDose?.date, added: lastDose && date });
    return (
      lastDose && phone.do(saveDose, { id: lastDose.id, treatmentId, date, time, note: 'edited' })
    );
  },
  startTimer: ({ phone }, { length }) => phone.do(startTimer, length),
  cancelTimer: ({ phone }) => phone.do(cancelTimer),
  sendTest: ({ phone }) => phone.do(sendTestReminder),
  setTime: ({ phone }, { which, time }) => edit(phone, which, { type: 'time', time }),
  switchReminder: ({ phone }, { which, enabled }) =>
    edit(phone, which, { type: 'enable', enabled }),
  setWeekday: ({ phone }, { which, weekday, selected }) =>
    edit(phone, which, { type: 'weekday', weekday, selected }),
  removeReminder: ({ phone }, { which }) => edit(phone, which, { type: 'remove' }),
  addReminder: ({ phone }, { which }) => phone.do(addReminder, treatmentOf(phone, which).id),
  addTreatment: ({ phone }) =>
    phone.do(addTreatment, { ...ONBOARDING_DEFAULTS, name: `Treatment ${phone.ids}` }),
  archiveOrBringBack({ phone }, { which }) {
    const { id, archived } = treatmentOf(phone, which);
    return phone.do(archived ? bringBackTreatment : archiveTreatment, id);
  },
};

const sleep = ({ phone, audit }, milliseconds) =>
  audit.during(milliseconds, () => phone.sleep(milliseconds));

/** What happens to the phone behind the app's back. */
export const EVENTS = {
  sleep: (world, { minutes }) => sleep(world, minutes * MINUTE),
  sleepUntilItRings(world) {
    const [next] = world.phone.os.forecast(2);
    return next && sleep(world, next.deliveredAt - world.phone.now + MINUTE);
  },
  kill: ({ phone }) => phone.kill(),
  forceStop({ phone, audit }) {
    phone.kill();
    phone.os.forceStop();
    if (phone.os.state.system === 'android') audit.disturb('after a force-stop');
  },
  reboot({ phone, audit }) {
    phone.kill();
    phone.os.reboot();
    audit.dropLateOnes('Android was delivering late, and the phone was restarted first');
  },
  setPermission({ phone, audit }, { status }) {
    if (phone.os.state.status !== status) audit.disturb('after a change of permission');
    phone.os.state.status = status;
  },
  setExactAlarms({ phone, audit }, { allowed }) {
    const { system, exactAlarms } = phone.os.state;
    if (system === 'ios' || exactAlarms === allowed) return;
    audit.disturb('after a change of permission');
    if (!allowed) phone.kill();
    phone.os.setExactAlarms(allowed);
    phone.os.catchUp();
  },
  fly({ phone, audit }, { zone }) {
    if (zone === phone.zone) return;
    audit.timeJumped('after a change of zone');
    phone.flyTo(zone);
  },
  shiftClock({ phone, audit }, { minutes }) {
    audit.timeJumped('after a change of clock');
    phone.shiftClock(minutes * MINUTE);
  },
};
