import { expect, test } from 'vitest';
import { saveAppointment } from '../../src/services/appointments';
import { loadDay, loadMonthMarks } from '../../src/services/history';
import { saveSymptomEntry } from '../../src/services/symptoms';
import { TestPhone } from '../support/test-phone';

const entry = { treatmentId: null, date: '2027-01-11', conditionScore: 3, symptoms: [], note: '' };
const visit = { date: '2027-01-11', time: '07:02', place: '', note: '' };

test.each([
  [saveSymptomEntry, { ...entry, date: '2027-01-12' }, { reason: 'futureDate', field: 'date' }],
  [saveSymptomEntry, { ...entry, conditionScore: null }, { reason: 'scoreMissing' }],
  [saveSymptomEntry, { ...entry, conditionScore: 6 }, { reason: 'scoreMissing' }],
  [
    saveSymptomEntry,
    { ...entry, symptoms: [{ type: 'hiccups', severity: 'mild' }] },
    { reason: 'badSymptoms' },
  ],
  [saveSymptomEntry, { ...entry, note: '花'.repeat(201) }, { field: 'note', limit: 200 }],
  [saveAppointment, { ...visit, place: '😴'.repeat(61) }, { field: 'place', limit: 60 }],
  [saveAppointment, { ...visit, note: 'x'.repeat(201) }, { field: 'note', limit: 200 }],
  [saveAppointment, { ...visit, date: '' }, { reason: 'badDate', field: 'date' }],
])('the services enforce what the fields do (%#)', async (service, draft, refusal) => {
  const phone = await TestPhone.onboarded();
  await expect(phone.do(service, draft)).rejects.toMatchObject(refusal);
});

test('text is stored as text', async () => {
  const phone = await TestPhone.onboarded();
  const note = `'); DROP TABLE doses; -- ?1 "鼻" {"a":1} \\ 👨‍👩‍👧‍👦\nnext`;
  await phone.do(saveSymptomEntry, { ...entry, note: ` \0${note} ` });
  expect((await phone.do(loadDay, phone.treatment.id, entry.date)).entries).toMatchObject([
    { note },
  ]);
});

test('the next appointment moves on when it has passed', async () => {
  const phone = await TestPhone.onboarded();
  await phone.do(saveAppointment, { ...visit, date: '2027-02-01', place: 'Later' });
  await phone.do(saveAppointment, { ...visit, place: 'Soon' });
  await phone.do(saveAppointment, { ...visit, time: '06:00', place: 'Past' });
  expect(phone.snapshot.nextAppointment.place).toBe('Soon');
  await phone.watch(120_000);
  expect(phone.snapshot.nextAppointment.place).toBe('Later');
});

test('a month shows its own days, for its own treatment and for none', async () => {
  const phone = await TestPhone.onboarded();
  const mite = await phone.addSecondTreatment();
  await phone.do(saveSymptomEntry, entry);
  await phone.do(saveSymptomEntry, { ...entry, date: '2026-12-31' });
  await phone.do(saveSymptomEntry, { ...entry, date: '2027-01-01', treatmentId: mite });
  expect((await phone.do(loadMonthMarks, mite, '2027-01')).symptomDays).toEqual([
    '2027-01-01',
    '2027-01-11',
  ]);
  expect((await phone.do(loadMonthMarks, phone.treatment.id, '2027-01')).symptomDays).toEqual([
    '2027-01-11',
  ]);
});
