import type { Appointment, Day, DoseLog, SymptomEntry } from '@holdwell/core';
import type { Sql } from '../platform/device';
import { selectJson } from './rows';

const DOSE = `json_object(
  'id', id, 'treatmentId', treatmentId, 'date', date, 'takenAt', takenAt, 'note', note, 'createdAt', createdAt
)`;
const SYMPTOM_ENTRY = `json_object(
  'id', id, 'treatmentId', treatmentId, 'date', date, 'conditionScore', conditionScore,
  'symptoms', json(symptoms), 'note', note, 'createdAt', createdAt
)`;
const APPOINTMENT = `json_object('id', id, 'startsAt', startsAt, 'place', place, 'note', note)`;

const oneOrNull = (query: string): string => `json(ifnull((${query}), 'null'))`;
const DOSE_ON_DAY = oneOrNull(`SELECT ${DOSE} FROM doses WHERE treatmentId = ?1 AND date = ?2`);

/** A symptom entry with no treatment counts for every treatment. */
export const OWN_OR_SHARED = '(treatmentId = ?1 OR treatmentId IS NULL)';

/** False when the day already has a dose. */
export async function insertDoseOnce(sql: Sql, dose: DoseLog): Promise<boolean> {
  const { changes } = await sql.run(
    `INSERT INTO doses (id, treatmentId, date, takenAt, note, createdAt) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (treatmentId, date) DO NOTHING`,
    [dose.id, dose.treatmentId, dose.date, dose.takenAt, dose.note, dose.createdAt],
  );
  return changes > 0;
}

export function findDoseOnDay(sql: Sql, treatmentId: string, day: Day): Promise<DoseLog | null> {
  return selectJson(sql, DOSE_ON_DAY, [treatmentId, day]);
}

export function findDose(sql: Sql, id: string): Promise<DoseLog | null> {
  return selectJson(sql, oneOrNull(`SELECT ${DOSE} FROM doses WHERE id = ?`), [id]);
}

export function findSymptomEntry(sql: Sql, id: string): Promise<SymptomEntry | null> {
  return selectJson(sql, oneOrNull(`SELECT ${SYMPTOM_ENTRY} FROM symptomEntries WHERE id = ?`), [
    id,
  ]);
}

export function findAppointment(sql: Sql, id: string): Promise<Appointment | null> {
  return selectJson(sql, oneOrNull(`SELECT ${APPOINTMENT} FROM appointments WHERE id = ?`), [id]);
}

export interface DayRecords {
  dose: DoseLog | null;
  entries: SymptomEntry[];
  appointments: Appointment[];
}

export function selectDay(sql: Sql, treatmentId: string, day: Day): Promise<DayRecords> {
  return selectJson(
    sql,
    `json_object(
      'dose', ${DOSE_ON_DAY},
      'entries', json((
        SELECT json_group_array(${SYMPTOM_ENTRY} ORDER BY createdAt) FROM symptomEntries
        WHERE date = ?2 AND ${OWN_OR_SHARED}
      )),
      'appointments', json((
        SELECT json_group_array(${APPOINTMENT} ORDER BY startsAt) FROM appointments WHERE date = ?2
      ))
    )`,
    [treatmentId, day],
  );
}
