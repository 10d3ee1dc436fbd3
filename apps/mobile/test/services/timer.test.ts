import { offersTimer, remainingMs } from '@holdwell/core';
import { describe, expect, test } from 'vitest';
import { deleteDose, logDose } from '../../src/services/doses';
import { cancelTimer, startTimer } from '../../src/services/timer';
import { TestPhone } from '../support/test-phone';

const MINUTE = 60_000;

describe.each(['ios', 'android'])('on %s', (system) => {
  async function phoneThatCountsRings() {
    const phone = await TestPhone.onboarded({ system });
    phone.rings = [];
    phone.os.onDelivery = (delivery) =>
      delivery.request.id === 'timer' && phone.rings.push(phone.describe(delivery));
    return phone;
  }

  test('in the open app it ends with one haptic and one ring, never early', async () => {
    const phone = await phoneThatCountsRings();
    await phone.watch(400);
    await phone.do(startTimer, 60);
    await phone.watch(MINUTE - 1);
    expect([phone.rings, phone.haptics]).toEqual([[], []]);
    await phone.watch(1);
    expect(phone.snapshot.timer.state).toBe('completed');
    await phone.watch(10 * MINUTE);
    expect([phone.rings, phone.haptics]).toEqual([['timer 2027-01-11 07:01'], ['timer']]);
  });

  test('killed at 1:00 and reopened at 3:00, it has 02:00 left and rings once', async () => {
    const phone = await phoneThatCountsRings();
    await phone.do(startTimer, 300);
    await phone.watch(MINUTE);
    phone.kill();
    phone.sleep(2 * MINUTE);
    await phone.launch();
    expect(remainingMs(phone.snapshot.timer, phone.now)).toBe(2 * MINUTE);
    phone.sleep(30 * MINUTE);
    expect(phone.rings).toEqual(['timer 2027-01-11 07:05']);
  });

  test('killed between saving and scheduling, the next launch sets the alarm', async () => {
    const phone = await phoneThatCountsRings();
    phone.fault = (name) => name === 'schedule' && 'kill';
    await phone.do(startTimer, 300);
    phone.fault = () => undefined;
    await phone.launch();
    phone.sleep(30 * MINUTE);
    expect(phone.rings).toEqual(['timer 2027-01-11 07:05']);
  });

  test('killed halfway through Cancel, the next launch removes the alarm', async () => {
    const phone = await phoneThatCountsRings();
    await phone.do(startTimer, 300);
    phone.fault = (name) => name === 'cancel' && 'kill';
    await phone.do(cancelTimer);
    phone.fault = () => undefined;
    await phone.launch();
    phone.sleep(30 * MINUTE);
    expect([phone.snapshot.timer.state, phone.rings]).toEqual(['cancelled', []]);
  });

  test('a restart whose scheduling fails does not ring at the old time, and is tried again', async () => {
    const phone = await phoneThatCountsRings();
    await phone.do(startTimer, 300);
    await phone.watch(4 * MINUTE);
    phone.fault = (name) => name === 'schedule' && 'fail';
    await phone.do(startTimer, 300);
    await phone.watch(2 * MINUTE);
    expect(phone.delivery.timer).toEqual(['failed']);
    phone.fault = () => undefined;
    await phone.watch(4 * MINUTE);
    expect([phone.delivery.timer, phone.rings]).toEqual([[], ['timer 2027-01-11 07:09']]);
  });

  test('with the clock set back an hour, it ends and rings within its own length', async () => {
    const phone = await phoneThatCountsRings();
    await phone.do(startTimer, 300);
    await phone.watch(MINUTE);
    phone.shiftClock(-60 * MINUTE);
    await phone.watch(1000 + 5 * MINUTE);
    expect([phone.snapshot.timer.state, phone.rings]).toEqual([
      'completed',
      ['timer 2027-01-11 06:06'],
    ]);
  });

  test('one that ended long ago is completed quietly', async () => {
    const phone = await phoneThatCountsRings();
    await phone.do(startTimer, 60);
    phone.kill();
    phone.sleep(30 * MINUTE);
    await phone.launch();
    expect([phone.snapshot.timer.state, phone.haptics, phone.events]).toEqual([
      'completed',
      [],
      [],
    ]);
  });
});

test('without exact alarms the open app rings on time, and the late alarm does not follow', async () => {
  const phone = await TestPhone.onboarded();
  Object.assign(phone.os.state, { exactAlarms: false, lateBy: 45_000 });
  await phone.do(startTimer, 60);
  const endsAt = phone.now + MINUTE;
  expect(phone.delivery.timer).toEqual(['inexact']);
  await phone.watch(5 * MINUTE);
  expect(phone.os.state.tray).toMatchObject([{ deliveredAt: endsAt }]);
});

test('the timer does not wait in the reminder queue', async () => {
  const phone = await TestPhone.onboarded();
  await logDose(phone.app, phone.treatment.id);
  await phone.do(startTimer, 60);
  const kinds = phone.os.state.alarms.map(({ request }) => request.subject.kind);
  expect(kinds.slice(0, -1)).toContain('timer');
});

test('undoing a dose cancels the timer that it started, and no other', async () => {
  const phone = await TestPhone.onboarded();
  await phone.do(startTimer, 300);
  await phone.do(deleteDose, (await phone.do(logDose, phone.treatment.id)).id);
  expect(phone.snapshot.timer.state).toBe('running');

  const dose = await phone.do(logDose, phone.treatment.id);
  expect(offersTimer(phone.snapshot)).toBe(true);
  await phone.do(startTimer, 60);
  expect(offersTimer(phone.snapshot)).toBe(false);
  await phone.do(deleteDose, dose.id);
  expect(phone.snapshot.timer.state).toBe('cancelled');
  expect(phone.upcoming(1)).toEqual(['reminder 2027-01-11 08:00']);
});
