import {
  checkPastDay,
  checkScore,
  cleanNote,
  cleanSymptoms,
  noteLimit,
  requireWritable,
  type Snapshot,
  type Symptom,
  type SymptomEntry,
} from '@holdwell/core';
import { findSymptomEntry } from '../db/records';
import { deleteRow, insertRow, updateRow } from '../db/rows';
import type { Sql } from '../platform/device';
import { existing } from './existing';
import type { Runtime } from './runtime';

export interface SymptomDraft {
  /** Absent for a new entry. */
  id?: string;
  treatmentId: string | null;
  date: string;
  conditionScore: number | null;
  symptoms: Symptom[];
  note: string;
}

export function loadSymptomEntry(app: Runtime, id: string): Promise<SymptomEntry | null> {
  return app.read((sql) => findSymptomEntry(sql, id));
}

export function saveSymptomEntry(app: Runtime, draft: SymptomDraft): Promise<void> {
  return app.write(async (sql, before) => {
    const stored =
      draft.id === undefined ? undefined : await changeableEntry(sql, before, draft.id);
    if (draft.treatmentId !== null) requireWritable(before, draft.treatmentId);
    const fields = {
      treatmentId: draft.treatmentId,
      // Travel can leave a stored date in the future, where it may stay.
      date: stored?.date === draft.date ? stored.date : checkPastDay(draft.date, before.moment),
      conditionScore: checkScore(draft.conditionScore),
      symptoms: cleanSymptoms(draft.symptoms),
      note: cleanNote(draft.note, noteLimit(before.settings), stored?.note),
    };
    if (stored) await updateRow(sql, 'symptomEntries', stored.id, fields);
    else
      await insertRow(sql, 'symptomEntries', {
        id: app.device.newId(),
        createdAt: before.moment.stamp,
        ...fields,
      });
  });
}

export function deleteSymptomEntry(app: Runtime, id: string): Promise<void> {
  return app.write(async (sql, before) => {
    await changeableEntry(sql, before, id);
    await deleteRow(sql, 'symptomEntries', id);
  });
}

async function changeableEntry(sql: Sql, snapshot: Snapshot, id: string): Promise<SymptomEntry> {
  const entry = existing(await findSymptomEntry(sql, id));
  if (entry.treatmentId !== null) requireWritable(snapshot, entry.treatmentId);
  return entry;
}
