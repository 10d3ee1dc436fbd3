import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { prepareDatabase } from '../../src/db/database';
import { MIGRATIONS } from '../../src/db/migrations';
import { deleteAllData } from '../../src/services/delete-all';
import { exportCsv } from '../../src/services/export';
import { sendTestReminder } from '../../src/services/reminders';
import { startFailureOf } from '../../src/services/start';
import { busyPhone } from '../support/busy-phone';
import { dumpTables } from '../support/node-sqlite';
import { addSampleRecords } from '../support/sample-records';
import { TestPhone } from '../support/test-phone';

let folder, file;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'holdwell-'));
  file = path.join(folder, 'holdwell.db');
  return () => rmSync(folder, { recursive: true });
});

const exportAll = (phone) => phone.do(exportCsv, { range: null, treatmentId: null }, () => {});

test('a format 1 database opens whole', async () => {
  copyFileSync(path.join(__dirname, '../fixtures/format-1.db'), file);
  const phone = new TestPhone({ file, at: '2027-01-12T07:01' });
  phone.billing = undefined;
  await phone.launch();

  expect(phone.snapshot).toMatchObject({
    settings: {
      disclaimerAcceptedAt: '2027-01-11T07:00:00.000+09:00',
      isPremium: true,
      themeColor: '#8B72B8',
      darkMode: 'dark',
      defaultTimerSec: 60,
    },
    treatments: [
      {
        name: 'My treatment',
        totalDays: 1,
        reminders: [
          { time: '08:00', enabled: true, weekdays: [1, 2, 3, 4, 5, 6] },
          { weekdays: [0] },
        ],
      },
      { name: 'Grass', archived: true },
      {
        id: phone.snapshot.settings.activeTreatmentId,
        name: 'ダニ',
        kind: 'dustMite',
        snooze: { day: '2027-01-11', until: '2027-01-12T07:30:00.000+09:00' },
      },
    ],
    timer: {
      state: 'running',
      endsAt: '2027-01-12T07:05:00.000+09:00',
      doseLogId: phone.snapshot.treatments[2].lastDose.id,
    },
  });
  expect(dumpTables(phone.sqlite).handledResponses).toHaveLength(1);
  await exportAll(phone);
  expect(phone.shared[0].text.split('\r\n').slice(1).sort()).toEqual([
    '"appointment","2027-01-20","10:30","","","","Private clinic — Private\nsecond line"',
    '"dose","2027-01-10","08:15","My treatment","","","Private: 少し痒い, ""mild"" 😴"',
    '"dose","2027-01-12","07:00","ダニ","","",""',
    '"symptom","2027-01-10","","","4","",""',
    `"symptom","2027-01-10","","My treatment","2","sneezing:moderate","${'Private '.repeat(250).trim()}"`,
  ]);
});

test.each([
  [
    'newer',
    () => new TestPhone({ file }).sqlite.exec('CREATE TABLE future (x); PRAGMA user_version = 999'),
  ],
  ['unreadable', () => writeFileSync(file, 'not a database '.repeat(500))],
])('a database that is %s is reported and left untouched', async (failure, create) => {
  create();
  const before = readFileSync(file);
  expect(await new TestPhone({ file }).launch().catch(startFailureOf)).toBe(failure);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test.each([
  [
    'fails halfway',
    'DELETE FROM appointments; ALTER TABLE doses ADD extra TEXT; SELECT * FROM missing',
    () => undefined,
  ],
  [
    'is killed',
    'DELETE FROM appointments; ALTER TABLE doses ADD extra TEXT',
    (name) => name === 'COMMIT' && 'kill',
  ],
])('a migration that %s leaves the data as it was', async (_, migration, fault) => {
  const phone = await busyPhone({ file });
  const before = dumpTables(phone.sqlite);
  phone.fault = fault;
  await expect(
    prepareDatabase(await phone.app.device.openDatabase(), [...MIGRATIONS, migration]),
  ).rejects.toThrow();
  phone.sqlite.close();
  const { sqlite } = new TestPhone({ file });
  expect(dumpTables(sqlite)).toEqual(before);
  expect(sqlite.all('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
});

test.each([
  [
    "INSERT INTO doses SELECT 'twin', treatmentId, date, takenAt, createdAt, note FROM doses LIMIT 1",
    'UNIQUE',
  ],
  ["UPDATE doses SET date = '2027-02-30', takenAt = '2027-02-30T08:00:00.000Z'", 'CHECK'],
  ["UPDATE doses SET treatmentId = 'unknown'", 'FOREIGN KEY'],
  [
    "INSERT INTO timers SELECT NULL, 'twin', durationSec, startedAt, endsAt, state, NULL FROM timers",
    'UNIQUE',
  ],
  ['UPDATE reminderWeekdays SET weekday = 1 WHERE weekday = 0', 'UNIQUE'],
  ['UPDATE symptomEntries SET conditionScore = 0', 'CHECK'],
])('the database itself refuses: %s', async (statement, constraint) => {
  const { sqlite } = await busyPhone();
  expect(() => sqlite.exec(statement)).toThrow(constraint);
});

test('Delete all leaves no note in the files, no notification and no export', async () => {
  const phone = await busyPhone({ file });
  await phone.do(addSampleRecords, { days: 200, seed: 'erase', longNotes: true });
  await phone.do(sendTestReminder);
  await phone.watch(5000);
  await exportAll(phone);
  const readable = () => {
    const bytes = Buffer.concat(
      readdirSync(folder).map((name) => readFileSync(path.join(folder, name))),
    );
    return ['Private', 'pollen', '鼻水', 'ダニ', 'Grass', 'sneezing'].filter((word) =>
      bytes.includes(word),
    );
  };
  await expect(phone.do(deleteAllData, 'delet')).rejects.toThrow('notConfirmed');
  expect(readable()).toHaveLength(6);

  await phone.do(deleteAllData, ' ｄｅｌｅｔｅ ');
  expect(readable()).toEqual([]);
  expect([phone.os.state.alarms, phone.tray(), phone.files.size]).toEqual([[], [], 0]);
  expect(phone.snapshot).toMatchObject({
    settings: { disclaimerAcceptedAt: expect.any(String), isPremium: true, themeColor: '#5B8C7A' },
    treatments: [{ name: 'My treatment', totalDays: 0 }],
    timer: null,
    nextAppointment: null,
  });
});
