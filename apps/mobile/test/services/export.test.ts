import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { saveAppointment } from '../../src/services/appointments';
import { saveDose } from '../../src/services/doses';
import { exportCsv } from '../../src/services/export';
import { saveSymptomEntry } from '../../src/services/symptoms';
import { TestPhone } from '../support/test-phone';

let phone, mite, progress;
const run = (choice) =>
  phone.do(exportCsv, { range: null, treatmentId: null, ...choice }, (fraction) =>
    progress.push(fraction),
  );
const sharedRows = () => parse(phone.shared.at(-1).text, { bom: true, from: 2 });

beforeEach(async () => {
  progress = [];
  phone = await TestPhone.onboarded();
  mite = await phone.addSecondTreatment('../ダニ');
  const symptoms = [
    { type: 'itchyEyes', severity: 'severe' },
    { type: 'sneezing', severity: 'mild' },
  ];
  await phone.do(saveAppointment, {
    date: '2027-02-01',
    time: '10:00',
    place: 'Clinic',
    note: 'Bring card',
  });
  await phone.do(saveSymptomEntry, {
    treatmentId: null,
    date: '2027-01-11',
    conditionScore: 2,
    symptoms,
    note: 'a, b',
  });
  await phone.do(saveSymptomEntry, {
    treatmentId: mite,
    date: '2026-12-31',
    conditionScore: 5,
    symptoms: [],
    note: '',
  });
  await phone.do(saveDose, { treatmentId: mite, date: '2027-01-11', time: '06:30', note: '' });
  await phone.do(saveDose, {
    treatmentId: phone.treatment.id,
    date: '2026-12-31',
    time: '23:59',
    note: '',
  });
});

test('everything is exported in time order, with progress', async () => {
  expect(await run()).toBe(5);
  expect(sharedRows()).toEqual([
    ['symptom', '2026-12-31', '', '../ダニ', '5', '', ''],
    ['dose', '2026-12-31', '23:59', 'My treatment', '', '', ''],
    ['dose', '2027-01-11', '06:30', '../ダニ', '', '', ''],
    ['symptom', '2027-01-11', '07:00', '', '2', 'sneezing:mild;itchyEyes:severe', 'a, b'],
    ['appointment', '2027-02-01', '10:00', '', '', '', 'Clinic — Bring card'],
  ]);
  expect(progress).toEqual([0.5, 1]);
});

test('one treatment comes with the appointments and the entries that have no treatment', async () => {
  await run({ treatmentId: phone.treatment.id });
  expect(sharedRows().map(([type, , , name]) => `${type} ${name}`)).toEqual([
    'dose My treatment',
    'symptom ',
    'appointment ',
  ]);
});

test('a range includes both ends, an empty one shares nothing, and a backward one is refused', async () => {
  expect(await run({ range: { from: '2027-01-01', to: '2027-01-10' } })).toBe(0);
  expect(phone.shared).toEqual([]);
  expect(await run({ range: { from: '2026-12-31', to: '2027-01-11' } })).toBe(4);
  await expect(run({ range: { from: '2027-01-02', to: '2027-01-01' } })).rejects.toMatchObject({
    reason: 'rangeBackwards',
    field: 'to',
  });
});

test('files do not pile up', async () => {
  await run();
  phone.sleepUntil('2027-01-12T07:00');
  await phone.open();
  await run();
  expect([...phone.files.keys()]).toEqual(['holdwell-2027-01-12.csv']);
  await phone.launch();
  expect(phone.files.size).toBe(0);
});
