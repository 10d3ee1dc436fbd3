import { describe, expect, test } from 'vitest';
import { deleteAppointment, saveAppointment } from '../../src/services/appointments';
import { deleteAllData } from '../../src/services/delete-all';
import { deleteDose, logDose, saveDose } from '../../src/services/doses';
import { finishOnboarding, ONBOARDING_DEFAULTS } from '../../src/services/onboarding';
import { askStore } from '../../src/services/premium';
import { refresh } from '../../src/services/refresh';
import { addReminder } from '../../src/services/reminders';
import { setAppearance, setDefaultTimer } from '../../src/services/settings';
import { deleteSymptomEntry, saveSymptomEntry } from '../../src/services/symptoms';
import { cancelTimer, startTimer } from '../../src/services/timer';
import * as treatments from '../../src/services/treatments';
import { busyPhone } from '../support/busy-phone';
import { dumpTables } from '../support/node-sqlite';
import { TestPhone } from '../support/test-phone';

const mite = (phone) => phone.snapshot.treatments[2];
const entryId = (phone) => phone.sqlite.all('SELECT id FROM symptomEntries')[0].id;
const when = { date: '2027-01-12', time: '06:00', note: 'new' };

const busyAnd = (prepare) => async () => {
  const phone = await busyPhone();
  await prepare(phone);
  return phone;
};
const withRoom = busyAnd((phone) => phone.do(treatments.archiveTreatment, mite(phone).id));
async function freshPhone() {
  const phone = new TestPhone();
  phone.os.state.status = 'granted';
  await phone.launch();
  return phone;
}

const WRITES = {
  logDose: [(phone) => phone.do(logDose, phone.treatment.id)],
  addDose: [(phone) => phone.do(saveDose, { treatmentId: phone.treatment.id, ...when })],
  moveDose: [
    (phone) => phone.do(saveDose, { ...when, id: mite(phone).lastDose.id, date: '2027-01-11' }),
  ],
  deleteDose: [(phone) => phone.do(deleteDose, mite(phone).lastDose.id)],
  startTimer: [(phone) => phone.do(startTimer, 60)],
  cancelTimer: [(phone) => phone.do(cancelTimer)],
  completeTimer: [(phone) => phone.do(refresh), busyAnd((phone) => phone.sleep(301_000))],
  editReminder: [(phone) => phone.editReminder({ type: 'time', time: '21:00' })],
  addReminder: [(phone) => phone.do(addReminder, phone.treatment.id)],
  pressLog: [(phone) => phone.press('log')],
  pressSnooze: [(phone) => phone.press('snooze')],
  saveSymptomEntry: [
    (phone) =>
      phone.do(saveSymptomEntry, {
        id: entryId(phone),
        treatmentId: null,
        conditionScore: 1,
        symptoms: [],
        ...when,
      }),
  ],
  deleteSymptomEntry: [(phone) => phone.do(deleteSymptomEntry, entryId(phone))],
  saveAppointment: [(phone) => phone.do(saveAppointment, { place: 'Clinic', ...when })],
  deleteAppointment: [(phone) => phone.do(deleteAppointment, phone.snapshot.nextAppointment.id)],
  addTreatment: [
    (phone) => phone.do(treatments.addTreatment, { ...ONBOARDING_DEFAULTS, name: 'New' }),
    withRoom,
  ],
  editTreatment: [
    (phone) => phone.do(treatments.editTreatment, mite(phone).id, { name: 'Mite', kind: 'other' }),
  ],
  archiveTreatment: [(phone) => phone.do(treatments.archiveTreatment, mite(phone).id)],
  bringBackTreatment: [
    (phone) => phone.do(treatments.bringBackTreatment, mite(phone).id),
    withRoom,
  ],
  selectTreatment: [(phone) => phone.do(treatments.selectTreatment, phone.treatment.id)],
  setDefaultTimer: [(phone) => phone.do(setDefaultTimer, 300)],
  setAppearance: [(phone) => phone.do(setAppearance, { darkMode: 'light' })],
  lapse: [(phone) => phone.open(), busyAnd((phone) => (phone.storeSaysPremium = false))],
  purchase: [
    (phone) => phone.do(askStore, 'purchase'),
    busyAnd(async (phone) => {
      await phone.setPremium(false);
      Object.assign(phone.billing, {
        getStatus: () => Promise.reject(new Error('offline')),
        purchase: async () => ({ isPremium: true }),
      });
    }),
  ],
  deleteAllData: [(phone) => phone.do(deleteAllData, 'DELETE')],
  finishOnboarding: [(phone) => phone.do(finishOnboarding, ONBOARDING_DEFAULTS, true), freshPhone],
};

async function afterRelaunch(phone) {
  phone.fault = () => undefined;
  await phone.launch();
  const schedule = phone.os
    .forecast(30)
    .map((delivery) => `${phone.describe(delivery)} ${delivery.request.title}`);
  const state = { tables: dumpTables(phone.sqlite), schedule: schedule.sort() };
  phone.sqlite.close();
  return state;
}

describe.each(['fail', 'kill'])('with a %s at each call in turn', (fault) => {
  test.each(Object.entries(WRITES))(
    '%s is whole or absent, and the schedule follows',
    async (_, [write, setUp = busyPhone]) => {
      const absent = await afterRelaunch(await setUp());
      const smooth = await setUp();
      smooth.calls = [];
      await write(smooth);
      const calls = [...smooth.calls];
      const whole = await afterRelaunch(smooth);
      expect(calls).toContain('COMMIT');

      for (const [target, name] of calls.entries()) {
        const phone = await setUp();
        const shownBefore = JSON.stringify(phone.snapshot);
        let call = 0;
        phone.fault = () => call++ === target && fault;
        const resolved = await write(phone).then(
          () => true,
          () => false,
        );
        const confirmed = resolved || JSON.stringify(phone.snapshot) !== shownBefore;
        expect(confirmed ? [whole] : [whole, absent], `call ${target}: ${name}`).toContainEqual(
          await afterRelaunch(phone),
        );
      }
    },
  );
});
