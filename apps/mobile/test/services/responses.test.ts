import { offersTimer, shownTreatment } from '@holdwell/core';
import { describe, expect, test } from 'vitest';
import { deleteDose, logDose } from '../../src/services/doses';
import { selectTreatment } from '../../src/services/treatments';
import { TestPhone } from '../support/test-phone';

describe.each(['ios', 'android'])('on %s', (system) => {
  async function reminded(time = '08:00') {
    const phone = await TestPhone.onboarded({ system });
    await phone.editReminder({ type: 'time', time });
    phone.kill();
    phone.sleepUntil(`2027-01-11T${time}`);
    return phone;
  }

  test('Log dose from a killed app logs once and offers the timer; a replay after a delete logs nothing', async () => {
    const phone = await reminded();
    await phone.press('log');
    expect([phone.treatment.totalDays, offersTimer(phone.snapshot), phone.tray()]).toEqual([
      1,
      true,
      [],
    ]);
    await phone.do(deleteDose, phone.treatment.lastDose.id);
    await phone.launch();
    expect(phone.treatment.totalDays).toBe(0);
  });

  test('a press that wakes the app after a flight logs in the new zone', async () => {
    const phone = await TestPhone.onboarded({ system });
    phone.sleepUntil('2027-01-12T01:00');
    phone.flyTo('Europe/Berlin');
    await phone.press('log');
    expect(phone.treatment.lastDose.takenAt).toBe('2027-01-11T17:00:00.000+01:00');
  });

  test('last night’s reminder asks which day is meant', async () => {
    const phone = await reminded('22:00');
    phone.sleepUntil('2027-01-12T06:30');
    await phone.press('log');
    expect(phone.treatment.totalDays).toBe(0);
    expect(phone.events.at(-1)).toMatchObject({ type: 'doseDayUnclear', day: '2027-01-11' });
  });

  test('a snooze from 23:45 keeps its day at 00:15', async () => {
    const phone = await reminded('23:45');
    await phone.press('snooze');
    phone.sleepUntil('2027-01-12T00:15');
    expect(phone.tray()).toEqual(['snooze 2027-01-12 00:15']);
    await phone.press('log');
    expect(phone.events.at(-1)).toMatchObject({ type: 'doseDayUnclear', day: '2027-01-11' });
  });

  test('a snooze comes back once, however often the app is launched', async () => {
    const phone = await reminded();
    await phone.press('snooze');
    phone.sleepUntil('2027-01-11T08:10');
    await phone.launch();
    expect(phone.upcoming(0.5)).toEqual(['snooze 2027-01-11 08:30']);
    phone.sleepUntil('2027-01-11T08:31');
    await phone.launch();
    expect(phone.upcoming(0.5)).toEqual([]);
  });

  test('logging in the app cancels the snooze, and undoing brings it back', async () => {
    const phone = await reminded();
    await phone.press('snooze');
    const dose = await phone.do(logDose, phone.treatment.id);
    expect([phone.upcoming(0.5), phone.tray()]).toEqual([[], []]);
    await phone.do(deleteDose, dose.id);
    expect(phone.upcoming(0.5)).toEqual(['snooze 2027-01-11 08:30']);
  });

  test('logging clears today’s and earlier reminders from the tray', async () => {
    const phone = await reminded();
    phone.sleepUntil('2027-01-13T09:00');
    await phone.launch();
    expect(phone.tray()).toHaveLength(3);
    await phone.do(logDose, phone.treatment.id);
    expect(phone.tray()).toEqual([]);
  });

  test('a press selects its own treatment, and logs only that one', async () => {
    const phone = await TestPhone.onboarded({ system });
    const mite = await phone.addSecondTreatment();
    const miteReminder = () =>
      phone.os.state.tray.findLast(({ request }) => request.subject.treatmentId === mite);
    await phone.do(selectTreatment, phone.treatment.id);
    phone.sleepUntil('2027-01-11T08:00');
    await phone.press('open', miteReminder());
    expect(shownTreatment(phone.snapshot).name).toBe('Dust mite');

    await phone.do(selectTreatment, phone.treatment.id);
    phone.sleepUntil('2027-01-12T08:00');
    await phone.press('log', miteReminder());
    expect(phone.snapshot.treatments.map(({ totalDays }) => totalDays)).toEqual([0, 1]);
  });

  test('a press that cannot be saved offers a retry that works', async () => {
    const phone = await reminded();
    phone.fault = (name) => name.includes('INSERT INTO doses') && 'fail';
    await phone.press('log');
    phone.fault = () => undefined;
    await phone.events.find(({ type }) => type === 'failed').retry();
    expect(phone.treatment.totalDays).toBe(1);
  });
});
