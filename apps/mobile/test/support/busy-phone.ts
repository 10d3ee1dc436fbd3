import { saveAppointment } from '../../src/services/appointments';
import { logDose, saveDose } from '../../src/services/doses';
import { addReminder } from '../../src/services/reminders';
import { setAppearance } from '../../src/services/settings';
import { saveSymptomEntry } from '../../src/services/symptoms';
import { startTimer } from '../../src/services/timer';
import { archiveTreatment } from '../../src/services/treatments';
import { TestPhone } from './test-phone';

/** A phone with every kind of record, on a Tuesday at 07:00 with Monday's second reminder still in the tray. */
export async function busyPhone(options = {}) {
  const phone = await TestPhone.onboarded(options);
  const treatmentId = phone.treatment.id;
  await phone.do(archiveTreatment, await phone.addSecondTreatment('Grass'));
  const mite = await phone.addSecondTreatment('ダニ');
  await phone.do(setAppearance, { themeColor: '#8B72B8', darkMode: 'dark' });
  await phone.editReminder({ type: 'weekday', weekday: 0, selected: false });
  await phone.do(addReminder, treatmentId);
  await phone.do(saveDose, {
    treatmentId,
    date: '2027-01-10',
    time: '08:15',
    note: 'Private: 少し痒い, "mild" 😴',
  });
  const symptoms = [{ type: 'sneezing', severity: 'moderate' }];
  await phone.do(saveSymptomEntry, {
    treatmentId,
    date: '2027-01-10',
    conditionScore: 2,
    symptoms,
    note: 'Private '.repeat(250),
  });
  await phone.do(saveSymptomEntry, {
    treatmentId: null,
    date: '2027-01-10',
    conditionScore: 4,
    symptoms: [],
    note: '',
  });
  await phone.do(saveAppointment, {
    date: '2027-01-20',
    time: '10:30',
    place: 'Private clinic',
    note: 'Private\nsecond line',
  });

  phone.sleepUntil('2027-01-12T07:00');
  await phone.press(
    'snooze',
    phone.os.state.tray.find(({ request }) => request.subject.treatmentId === mite),
  );
  await phone.do(logDose, mite);
  await phone.do(startTimer, 300);
  return phone;
}
