import { appearanceInForce, shownTreatment } from '@holdwell/core';
import { expect, test } from 'vitest';
import { deleteDose, logDose, saveDose } from '../../src/services/doses';
import { exportCsv } from '../../src/services/export';
import { loadReport } from '../../src/services/history';
import { ONBOARDING_DEFAULTS } from '../../src/services/onboarding';
import { askStore } from '../../src/services/premium';
import { addReminder } from '../../src/services/reminders';
import { setAppearance } from '../../src/services/settings';
import { addTreatment, archiveTreatment, bringBackTreatment } from '../../src/services/treatments';
import { dumpTables } from '../support/node-sqlite';
import { TestPhone } from '../support/test-phone';

test('the services refuse every Premium feature on the free tier', async () => {
  const phone = await TestPhone.onboarded();
  for (const call of [
    [addTreatment, { ...ONBOARDING_DEFAULTS, name: 'Second' }],
    [addReminder, phone.treatment.id],
    [loadReport, phone.treatment.id, '2027-01'],
    [exportCsv, { range: null, treatmentId: null }],
    [setAppearance, { darkMode: 'dark' }],
  ]) {
    await expect(phone.do(...call)).rejects.toMatchObject({ reason: 'needsPremium' });
  }
});

test('a lapse limits what is in force and changes no stored record', async () => {
  const phone = await TestPhone.onboarded();
  const mite = await phone.addSecondTreatment();
  const miteDose = await phone.do(logDose, mite);
  const long = {
    treatmentId: phone.treatment.id,
    date: '2027-01-10',
    time: '08:00',
    note: 'x'.repeat(2000),
  };
  await phone.do(saveDose, long);
  await phone.do(setAppearance, { darkMode: 'dark', themeColor: '#8B72B8' });
  const stored = dumpTables(phone.sqlite);

  await phone.setPremium(false);
  expect(shownTreatment(phone.snapshot).name).toBe('My treatment');
  expect(appearanceInForce(phone.snapshot.settings)).toEqual({
    darkMode: 'light',
    themeColor: '#5B8C7A',
  });
  expect(phone.os.state.alarms.map(({ request }) => request.subject.treatmentId)).not.toContain(
    mite,
  );
  await expect(phone.do(logDose, mite)).rejects.toThrow('readOnly');
  await expect(phone.do(deleteDose, miteDose.id)).rejects.toThrow('readOnly');
  await expect(
    phone.do(saveDose, { ...long, id: phone.treatment.lastDose.id, note: 'x'.repeat(201) }),
  ).rejects.toThrow('tooLong');

  await phone.setPremium(true);
  expect(dumpTables(phone.sqlite)).toEqual(stored);
});

test('one or two treatments are active, never none or three', async () => {
  const phone = await TestPhone.onboarded();
  const first = phone.treatment.id;
  await expect(phone.do(archiveTreatment, first)).rejects.toThrow('lastTreatment');
  await phone.addSecondTreatment();
  await expect(phone.addSecondTreatment('Grass')).rejects.toThrow('tooManyTreatments');
  await phone.do(archiveTreatment, first);
  await phone.addSecondTreatment('Grass');
  await expect(phone.do(bringBackTreatment, first)).rejects.toThrow('tooManyTreatments');
});

test('offline, the last known tier holds', async () => {
  const phone = await TestPhone.onboarded();
  await phone.setPremium(true);
  phone.billing.getStatus = () => Promise.reject(new Error('offline'));
  await phone.launch();
  expect([phone.snapshot.settings.isPremium, phone.events]).toEqual([true, []]);
});

test('launch does not wait for Billing, and its stale answer does not undo a purchase', async () => {
  const phone = await TestPhone.onboarded();
  let answer;
  phone.billing.getStatus = () => new Promise((resolve) => (answer = resolve));
  phone.billing.purchase = async () => ({ isPremium: true });
  await phone.launch();
  expect(await phone.do(askStore, 'purchase')).toBe('premium');
  answer({ isPremium: false });
  await phone.settle();
  expect(phone.snapshot.settings.isPremium).toBe(true);
});

test('with no Billing, purchases are unavailable', async () => {
  const phone = await TestPhone.onboarded();
  phone.billing = undefined;
  await phone.launch();
  expect(await phone.do(askStore, 'purchase')).toBe('unavailable');
});
