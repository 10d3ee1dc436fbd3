import {
  checkDay,
  cleanNote,
  cleanPlace,
  noteLimit,
  stampChoice,
  type Appointment,
} from '@holdwell/core';
import { findAppointment } from '../db/records';
import { deleteRow, insertRow, updateRow } from '../db/rows';
import { existing } from './existing';
import type { Runtime } from './runtime';

export interface AppointmentDraft {
  /** Absent for a new appointment. */
  id?: string;
  date: string;
  time: string;
  place: string;
  note: string;
}

export function loadAppointment(app: Runtime, id: string): Promise<Appointment | null> {
  return app.read((sql) => findAppointment(sql, id));
}

export function saveAppointment(app: Runtime, draft: AppointmentDraft): Promise<void> {
  return app.write(async (sql, { moment, settings }) => {
    const stored =
      draft.id === undefined ? undefined : existing(await findAppointment(sql, draft.id));
    const fields = {
      startsAt: stampChoice(checkDay(draft.date), draft.time, moment.zone, stored?.startsAt),
      place: cleanPlace(draft.place),
      note: cleanNote(draft.note, noteLimit(settings), stored?.note),
    };
    if (stored) await updateRow(sql, 'appointments', stored.id, fields);
    else await insertRow(sql, 'appointments', { id: app.device.newId(), ...fields });
  });
}

export function deleteAppointment(app: Runtime, id: string): Promise<void> {
  return app.write((sql) => deleteRow(sql, 'appointments', id));
}
