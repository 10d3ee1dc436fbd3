import {
  activeTreatments,
  checkTime,
  cleanTreatmentName,
  Refusal,
  requireRoomForTreatment,
  requireTreatment,
  requireWritable,
  WEEKDAYS,
  type Snapshot,
  type TreatmentKind,
} from '@holdwell/core';
import { replaceReminders } from '../db/reminders';
import { insertRow, updateRow, updateSettings } from '../db/rows';
import type { Sql } from '../platform/device';
import type { Runtime } from './runtime';

export interface TreatmentDraft {
  name: string;
  kind: TreatmentKind;
}

export interface NewTreatment extends TreatmentDraft {
  remind: boolean;
  /** The daily reminder's time. */
  time: string;
}

export function addTreatment(app: Runtime, draft: NewTreatment): Promise<string> {
  return app.write((sql, before) => insertTreatment(app, sql, before, draft));
}

/** Adds a treatment with its daily reminder, and puts it on Home. */
export async function insertTreatment(
  { device }: Runtime,
  sql: Sql,
  before: Snapshot,
  { name, kind, remind, time }: NewTreatment,
): Promise<string> {
  requireRoomForTreatment(before);
  const id = device.newId();
  await insertRow(sql, 'treatments', {
    id,
    name: cleanTreatmentName(name, namesBesides(id, before)),
    kind,
    archived: false,
    createdAt: before.moment.stamp,
  });
  await replaceReminders(sql, id, [
    { id: device.newId(), time: checkTime(time), enabled: remind, weekdays: WEEKDAYS },
  ]);
  await updateSettings(sql, { activeTreatmentId: id });
  return id;
}

export function editTreatment(
  app: Runtime,
  id: string,
  { name, kind }: TreatmentDraft,
): Promise<void> {
  return app.write((sql, before) => {
    requireWritable(before, id);
    return updateRow(sql, 'treatments', id, {
      name: cleanTreatmentName(name, namesBesides(id, before)),
      kind,
    });
  });
}

export function archiveTreatment(app: Runtime, id: string): Promise<void> {
  return app.write((sql, before) => {
    requireTreatment(before, id);
    if (activeTreatments(before).every((treatment) => treatment.id === id))
      throw new Refusal('lastTreatment');
    return updateRow(sql, 'treatments', id, { archived: true });
  });
}

export function bringBackTreatment(app: Runtime, id: string): Promise<void> {
  return app.write((sql, before) => {
    if (requireTreatment(before, id).archived) requireRoomForTreatment(before);
    return updateRow(sql, 'treatments', id, { archived: false });
  });
}

export function selectTreatment(app: Runtime, id: string): Promise<void> {
  return app.write((sql, before) =>
    updateSettings(sql, { activeTreatmentId: requireWritable(before, id).id }),
  );
}

function namesBesides(id: string, { treatments }: Snapshot): string[] {
  return treatments.filter((treatment) => treatment.id !== id).map(({ name }) => name);
}
