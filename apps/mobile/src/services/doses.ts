import {
  checkTakenAt,
  cleanNote,
  dayOf,
  noteLimit,
  Refusal,
  requireWritable,
  type DoseLog,
} from '@holdwell/core';
import { findDose, findDoseOnDay, insertDoseOnce } from '../db/records';
import { deleteRow, insertRow, updateRow } from '../db/rows';
import { existing } from './existing';
import type { Change, Runtime } from './runtime';
import { stopTimer } from './timer';

/** Logs a dose taken now. Null when today already has one. */
export function logDose(app: Runtime, treatmentId: string): Promise<DoseLog | null> {
  return app.write(doseTakenNow(app, treatmentId));
}

export function doseTakenNow({ device }: Runtime, treatmentId: string): Change<DoseLog | null> {
  return async (sql, before, tell) => {
    requireWritable(before, treatmentId);
    const { today, stamp } = before.moment;
    const dose = {
      id: device.newId(),
      treatmentId,
      date: today,
      takenAt: stamp,
      note: '',
      createdAt: stamp,
    };
    if (!(await insertDoseOnce(sql, dose))) return null;
    tell({ type: 'doseLogged', dose });
    return dose;
  };
}

export interface DoseDraft {
  /** Absent for a new dose. */
  id?: string;
  treatmentId: string;
  date: string;
  time: string;
  note: string;
}

/** Logs a past day, edits a dose, or moves one to another day. */
export function saveDose(app: Runtime, draft: DoseDraft): Promise<void> {
  return app.write(async (sql, before) => {
    const stored = draft.id === undefined ? undefined : existing(await findDose(sql, draft.id));
    const treatmentId = requireWritable(before, (stored ?? draft).treatmentId).id;
    const takenAt = checkTakenAt(draft, before.moment, stored);
    const note = cleanNote(draft.note, noteLimit(before.settings), stored?.note);
    const fields = { treatmentId, date: dayOf(takenAt), takenAt, note };

    const onThatDay = await findDoseOnDay(sql, treatmentId, fields.date);
    if (onThatDay && onThatDay.id !== stored?.id) throw new Refusal('alreadyLogged');
    if (stored) await updateRow(sql, 'doses', stored.id, fields);
    else
      await insertRow(sql, 'doses', {
        id: app.device.newId(),
        createdAt: before.moment.stamp,
        ...fields,
      });
  });
}

/** Also cancels the timer that the dose started. */
export function deleteDose(app: Runtime, id: string): Promise<void> {
  return app.write(async (sql, before) => {
    requireWritable(before, existing(await findDose(sql, id)).treatmentId);
    if (before.timer?.doseLogId === id) await stopTimer(sql, before);
    await deleteRow(sql, 'doses', id);
  });
}
