import type {
  Appointment,
  DoseLog,
  Settings,
  SymptomEntry,
  TimerSession,
  Treatment,
} from '@holdwell/core';
import type { Sql, SqlValue } from '../platform/device';

/** The tables whose columns are named as their record's fields. */
interface Tables {
  treatments: Treatment;
  doses: DoseLog;
  timers: TimerSession;
  symptomEntries: SymptomEntry;
  appointments: Appointment;
  settings: Settings & { id: 1 };
}

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

export async function insertRow<Table extends keyof Tables>(
  sql: Sql,
  table: Table,
  row: Tables[Table],
): Promise<void> {
  const columns = Object.keys(row);
  await sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row).map(toSqlValue),
  );
}

export async function updateRow<Table extends keyof Tables>(
  sql: Sql,
  table: Table,
  id: Tables[Table]['id'],
  change: Partial<Tables[Table]>,
): Promise<void> {
  const assignments = Object.keys(change).map((column) => `${column} = ?`);
  await sql.run(
    `UPDATE ${table} SET ${assignments.join()} WHERE id = ?`,
    [...Object.values(change), id].map(toSqlValue),
  );
}

export async function deleteRow(sql: Sql, table: keyof Tables, id: string): Promise<void> {
  await sql.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

export function updateSettings(sql: Sql, change: Partial<Settings>): Promise<void> {
  return updateRow(sql, 'settings', 1, change);
}

/** Keeps only the accepted disclaimer and the store's record of Premium. */
export function eraseAllRows(sql: Sql): Promise<void> {
  return sql.exec(`
    REPLACE INTO settings (id, disclaimerAcceptedAt, isPremium, lastPremiumCheck)
      SELECT id, disclaimerAcceptedAt, isPremium, lastPremiumCheck FROM settings;
    DELETE FROM handledResponses;
    DELETE FROM snoozes;
    DELETE FROM reminders;
    DELETE FROM appointments;
    DELETE FROM symptomEntries;
    DELETE FROM timers;
    DELETE FROM doses;
    DELETE FROM treatments;
  `);
}

/** Runs a query that gathers its whole answer into one JSON value: one trip, however many tables. */
export async function selectJson<Result>(
  sql: Sql,
  expression: string,
  parameters: SqlValue[],
): Promise<Result> {
  const [row] = await sql.all<{ answer: string }>(`SELECT ${expression} AS answer`, parameters);
  return JSON.parse(row!.answer) as Result;
}
