import { currentStreak, doseOn, mayCountForYesterday } from '@holdwell/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logDose, saveDose } from '../../src/services/doses';
import { dayAfter } from '../phone/wall-clock';
import { addSampleRecords } from '../support/sample-records';
import { TestPhone } from '../support/test-phone';

const streak = (phone) => currentStreak(phone.treatment, phone.snapshot.moment.today);
const save = (phone, draft) =>
  phone.do(saveDose, { treatmentId: phone.treatment.id, time: '06:00', note: '', ...draft });

test('two taps at once make one dose and one haptic', async () => {
  const phone = await TestPhone.onboarded();
  const results = await Promise.all([1, 2].map(() => phone.do(logDose, phone.treatment.id)));
  expect(results).toMatchObject([{ takenAt: '2027-01-11T07:00:00.000+09:00' }, null]);
  expect(phone.treatment.totalDays).toBe(1);
  expect(phone.haptics).toEqual(['dose']);
});

test('the dose is shown before any call to the Notifier', async () => {
  const phone = await TestPhone.onboarded();
  let shownAtFirstCall;
  phone.afterCall = (name) =>
    name === 'permission' && (shownAtFirstCall ??= phone.treatment.totalDays);
  await phone.do(logDose, phone.treatment.id);
  expect(shownAtFirstCall).toBe(1);
});

test('midnight starts an unlogged day and keeps the streak; the next one breaks it', async () => {
  const phone = await TestPhone.onboarded({ at: '2027-01-11T23:59' });
  await phone.do(logDose, phone.treatment.id);
  await phone.watch(60_000);
  expect(phone.snapshot.moment.today).toBe('2027-01-12');
  expect(streak(phone)).toBe(1);
  phone.sleepUntil('2027-01-13T00:00');
  await phone.open();
  expect(streak(phone)).toBe(0);
});

test('midnight turns the day even when storage is failing', async () => {
  const phone = await TestPhone.onboarded({ at: '2027-01-11T23:59' });
  await phone.do(logDose, phone.treatment.id);
  phone.fault = () => 'fail';
  await phone.watch(60_000);
  expect(doseOn(phone.treatment, phone.snapshot.moment.today)).toBeUndefined();
});

test('a 25-hour day in New York takes one dose', async () => {
  const phone = await TestPhone.onboarded({ zone: 'America/New_York', at: '2027-11-07T00:30' });
  await phone.do(logDose, phone.treatment.id);
  phone.sleepUntil('2027-11-07T23:45');
  expect(await phone.do(logDose, phone.treatment.id)).toBeNull();
});

test('a change of zone shows by itself, and a dose from Tokyo stays as it was', async () => {
  const phone = await TestPhone.onboarded({ at: '2027-03-10T08:00' });
  const { id } = await phone.do(logDose, phone.treatment.id);
  phone.flyTo('America/Los_Angeles');
  await phone.watch(1000);
  expect(phone.snapshot.moment.today).toBe('2027-03-09');
  await save(phone, { id, date: '2027-03-10', time: '08:00', note: 'before the flight' });
  expect(phone.treatment).toMatchObject({
    totalDays: 1,
    lastDose: { takenAt: '2027-03-10T08:00:00.000+09:00' },
  });
});

test.each([
  [{ date: '2027-01-12' }, 'futureDate'],
  [{ date: '2027-01-11', time: '07:01' }, 'futureTime'],
  [{ date: '2027-02-30' }, 'badDate'],
  [{ date: '2027-01-09', time: '' }, 'badTime'],
  [{ date: '2027-01-09', note: 'x'.repeat(201) }, 'tooLong'],
  [{ date: '2027-01-10' }, 'alreadyLogged'],
  [{ date: '2027-01-09', id: 'gone' }, 'missingRecord'],
])('a bad dose is refused with its reason (%#)', async (draft, reason) => {
  const phone = await TestPhone.onboarded();
  await save(phone, { date: '2027-01-10' });
  await expect(save(phone, draft)).rejects.toMatchObject({ reason });
  expect(phone.treatment.totalDays).toBe(1);
});

test('until 04:00 a dose may count for an unlogged yesterday, which frees today’s reminder', async () => {
  const phone = await TestPhone.onboarded({ at: '2027-01-11T03:59' });
  const { id } = await phone.do(logDose, phone.treatment.id);
  expect(mayCountForYesterday(phone.treatment, phone.snapshot.moment)).toBe(true);
  await phone.watch(60_000);
  expect(mayCountForYesterday(phone.treatment, phone.snapshot.moment)).toBe(false);
  await save(phone, { id, date: '2027-01-10', time: '23:59' });
  expect(phone.treatment.recentDoses).toMatchObject([{ id, date: '2027-01-10' }]);
  expect(phone.upcoming(1)).toEqual(['reminder 2027-01-11 08:00']);
});

test('the streak ends at the latest gap, however long the history', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(700),
      fc.uniqueArray(fc.integer({ min: 1, max: 700 }), { maxLength: 3 }),
      async (days, gaps) => {
        const phone = await TestPhone.onboarded();
        await phone.do(addSampleRecords, { days, seed: 'streak', missed: 0 });
        for (const gap of gaps)
          phone.sqlite.run('DELETE FROM doses WHERE date = ?', [dayAfter('2027-01-11', -gap)]);
        await phone.do(logDose, phone.treatment.id);
        expect(streak(phone)).toBe(Math.min(days + 1, ...gaps));
        expect(phone.treatment.totalDays).toBe(days + 1 - gaps.filter((gap) => gap <= days).length);
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});
