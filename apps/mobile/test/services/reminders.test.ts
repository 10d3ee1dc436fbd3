import { describe, expect, test } from 'vitest';
import { deleteDose, logDose } from '../../src/services/doses';
import { sendTestReminder } from '../../src/services/reminders';
import { startTimer } from '../../src/services/timer';
import { archiveTreatment } from '../../src/services/treatments';
import { dayAfter } from '../phone/wall-clock';
import { TestPhone } from '../support/test-phone';

const daily = (first, count, time = '08:00') =>
  Array.from({ length: count }, (_, index) => `reminder ${dayAfter(first, index)} ${time}`);

describe.each(['ios', 'android'])('on %s', (system) => {
  const onboarded = (options) => TestPhone.onboarded({ system, ...options });

  test('logged on Monday at 07:00 and never opened again: none that day, one on each of the next 90', async () => {
    const phone = await onboarded();
    await phone.do(logDose, phone.treatment.id);
    expect(phone.upcoming(91)).toEqual(daily('2027-01-12', 90));
  });

  test('once the skipped moment has passed, the weekly trigger is restored for good', async () => {
    const phone = await onboarded();
    await phone.do(logDose, phone.treatment.id);
    phone.sleepUntil('2027-01-11T08:01');
    await phone.open();
    expect(phone.os.state.alarms).toHaveLength(7);
    expect(phone.upcoming(400)).toEqual(daily('2027-01-12', 400));
  });

  test('log at 07:00, undo at 07:01: the 08:00 reminder fires', async () => {
    const phone = await onboarded();
    const dose = await phone.do(logDose, phone.treatment.id);
    phone.sleepUntil('2027-01-11T07:01');
    await phone.do(deleteDose, dose.id);
    expect(phone.upcoming(100)).toEqual(daily('2027-01-11', 100));
  });

  test('six launches leave the same pending set as one', async () => {
    const phone = await onboarded();
    await phone.do(logDose, phone.treatment.id);
    const afterOne = new Set(structuredClone(phone.os.state.alarms));
    for (let launch = 0; launch < 6; launch += 1) await phone.launch();
    expect(new Set(phone.os.state.alarms)).toEqual(afterOne);
  });

  test('moved from 08:00 to 21:00, nothing is left at 08:00', async () => {
    const phone = await onboarded();
    await phone.do(logDose, phone.treatment.id);
    await phone.editReminder({ type: 'time', time: '21:00' });
    expect(phone.upcoming(91)).toEqual(daily('2027-01-12', 90, '21:00'));
  });

  test('Berlin’s clock change moves the instant and keeps the wall time', async () => {
    const phone = await onboarded({ zone: 'Europe/Berlin', at: '2027-03-21T07:00' });
    await phone.do(logDose, phone.treatment.id);
    phone.sleepUntil('2027-03-27T00:00');
    expect(phone.os.forecast(2).map(({ dueAt }) => new Date(dueAt).toISOString())).toEqual([
      '2027-03-27T07:00:00.000Z',
      '2027-03-28T06:00:00.000Z',
    ]);
  });

  test('Sunday alone fires on Sundays, daily after a lapse, and on Sundays after a renewal', async () => {
    const phone = await onboarded();
    await phone.setPremium(true);
    for (const weekday of [1, 2, 3, 4, 5, 6])
      await phone.editReminder({ type: 'weekday', weekday, selected: false });
    const sundays = ['reminder 2027-01-17 08:00', 'reminder 2027-01-24 08:00'];
    expect(phone.upcoming(14)).toEqual(sundays);
    await phone.setPremium(false);
    expect(phone.upcoming(14)).toEqual(daily('2027-01-11', 14));
    await phone.setPremium(true);
    expect(phone.upcoming(14)).toEqual(sundays);
  });

  test('two treatments, snoozed and then logged early, with a timer, stay within 64', async () => {
    const phone = await onboarded();
    await phone.addSecondTreatment();
    phone.sleepUntil('2027-01-12T07:00');
    for (const delivery of [...phone.os.state.tray]) await phone.press('snooze', delivery);
    await phone.do(startTimer, 300);
    for (const { id } of phone.snapshot.treatments) await phone.do(logDose, id);
    expect(phone.os.state.alarms).toHaveLength(37);
    expect(phone.mostPending).toBeLessThanOrEqual(64);
  });

  test('with several logged days ahead, the nearest dates fill the 64 and no more', async () => {
    const phone = await onboarded();
    await phone.addSecondTreatment();
    for (const day of [11, 12, 13, 14]) {
      phone.sleepUntil(`2027-01-${day}T07:00`);
      for (const { id } of phone.snapshot.treatments) await phone.do(logDose, id);
    }
    phone.shiftClock(-3 * 86_400_000);
    await phone.do(startTimer, 300);
    await phone.do(sendTestReminder);
    await phone.open();
    expect(phone.mostPending).toBe(64);
    expect(phone.upcoming(46).slice(2)).toEqual(
      daily('2027-01-15', 42).flatMap((each) => [each, each]),
    );
  });

  test('a date whose time has passed takes no place from a later one', async () => {
    const phone = await onboarded();
    await phone.addSecondTreatment();
    for (const day of [18, 19, 20]) {
      phone.sleepUntil(`2027-01-${day}T09:00`);
      for (const { id } of phone.snapshot.treatments) await phone.do(logDose, id);
    }
    phone.shiftClock(-9 * 86_400_000);
    await phone.open();
    expect(phone.os.state.alarms).toHaveLength(62);
  });

  test('the text names the treatment only while two are active, and archiving ends its reminders', async () => {
    const phone = await onboarded();
    const titles = () =>
      phone.os
        .forecast(1)
        .map(({ request }) => request.title)
        .sort();
    const mite = await phone.addSecondTreatment();
    expect(titles()).toEqual(['Dose reminder: Dust mite', 'Dose reminder: My treatment']);
    await phone.do(archiveTreatment, mite);
    expect(titles()).toEqual(['Dose reminder']);
    expect(phone.upcoming(30)).toEqual(daily('2027-01-11', 30));
  });

  test('with permission denied it is saved but not scheduled, until the return after a grant', async () => {
    const phone = await onboarded();
    phone.os.state.status = 'blocked';
    await phone.editReminder({ type: 'time', time: '09:00' });
    expect(await phone.do(sendTestReminder)).toBe(false);
    expect([phone.os.state.alarms, phone.delivery.reminders]).toEqual([[], ['blocked']]);
    phone.os.state.status = 'granted';
    await phone.open();
    expect([phone.upcoming(7), phone.delivery.reminders]).toEqual([
      daily('2027-01-11', 7, '09:00'),
      [],
    ]);
  });

  test('a failing call is shown, keeps the dose, and is tried again within five seconds', async () => {
    const phone = await onboarded();
    phone.fault = (name) => name === 'cancel' && 'fail';
    await phone.do(logDose, phone.treatment.id);
    expect([phone.treatment.totalDays, phone.delivery.reminders]).toEqual([1, ['failed']]);
    phone.fault = () => undefined;
    await phone.watch(5000);
    expect([phone.upcoming(91), phone.delivery.reminders]).toEqual([daily('2027-01-12', 90), []]);
  });
});

describe('Android delivering 50 minutes late', () => {
  async function latePhone() {
    const phone = await TestPhone.onboarded({ at: '2027-01-11T07:59' });
    Object.assign(phone.os.state, { exactAlarms: false, lateBy: 50 * 60_000 });
    await phone.watch(11 * 60_000);
    return phone;
  }

  test('after a log at 08:10, nothing fires at 08:50', async () => {
    const phone = await latePhone();
    await phone.do(logDose, phone.treatment.id);
    expect(phone.upcoming(2)).toEqual(['reminder 2027-01-12 08:50']);
  });

  test('with no log, it still arrives', async () => {
    expect((await latePhone()).upcoming(1)).toEqual(['reminder 2027-01-11 08:50']);
  });
});

test('a launch revives the dead alarms that Android lists after a force-stop', async () => {
  const phone = await TestPhone.onboarded();
  phone.os.forceStop();
  expect(phone.upcoming(7)).toEqual([]);
  await phone.launch();
  expect(phone.upcoming(7)).toEqual(daily('2027-01-11', 7));
});

test('a dose logged between the two passes of a repeated hour silences the second', async () => {
  const phone = await TestPhone.onboarded({ zone: 'America/New_York', at: '2027-11-07T01:00' });
  await phone.editReminder({ type: 'time', time: '01:30' });
  phone.sleepUntil('2027-11-07T01:31');
  await phone.do(logDose, phone.treatment.id);
  expect(phone.upcoming(8)).toEqual(daily('2027-11-08', 7, '01:30'));
});
