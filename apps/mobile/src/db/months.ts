import { rangeOfMonth, type Day, type Month, type MonthRecords } from '@holdwell/core';
import type { Sql } from '../platform/device';
import { OWN_OR_SHARED } from './records';
import { selectJson } from './rows';

const IN_MONTH = 'date BETWEEN ?2 AND ?3';
const DOSES = 'doses WHERE treatmentId = ?1';
const ENTRIES = `symptomEntries WHERE ${OWN_OR_SHARED}`;
const daysOf = (rows: string): string =>
  `json((SELECT json_group_array(DISTINCT date ORDER BY date) FROM ${rows}))`;

function selectInMonth<Result>(
  sql: Sql,
  fields: string,
  treatmentId: string,
  month: Month,
): Promise<Result> {
  const { from, to } = rangeOfMonth(month);
  return selectJson(sql, `json_object(${fields})`, [treatmentId, from, to]);
}

export interface MonthMarks {
  month: Month;
  doseDays: Day[];
  symptomDays: Day[];
  appointmentDays: Day[];
  /** 0 or 1, and about any month. */
  anyRecords: number;
}

export function selectMonthMarks(sql: Sql, treatmentId: string, month: Month): Promise<MonthMarks> {
  const fields = `
    'month', substr(?2, 1, 7),
    'doseDays', ${daysOf(`${DOSES} AND ${IN_MONTH}`)},
    'symptomDays', ${daysOf(`${ENTRIES} AND ${IN_MONTH}`)},
    'appointmentDays', ${daysOf(`appointments WHERE ${IN_MONTH}`)},
    'anyRecords', EXISTS (SELECT 1 FROM ${DOSES}) OR EXISTS (SELECT 1 FROM appointments)
      OR EXISTS (SELECT 1 FROM ${ENTRIES})`;
  return selectInMonth(sql, fields, treatmentId, month);
}

export function selectMonthRecords(
  sql: Sql,
  treatmentId: string,
  month: Month,
): Promise<MonthRecords & { firstEntryDay: Day | null }> {
  const fields = `
    'doseDays', ${daysOf(`${DOSES} AND ${IN_MONTH}`)},
    'entries', json((
      SELECT json_group_array(json_object('date', date, 'conditionScore', conditionScore, 'symptoms', json(symptoms)))
      FROM ${ENTRIES} AND ${IN_MONTH}
    )),
    'firstDoseDay', (SELECT min(date) FROM ${DOSES}),
    'firstEntryDay', (SELECT date FROM ${ENTRIES} ORDER BY date LIMIT 1)`;
  return selectInMonth(sql, fields, treatmentId, month);
}
