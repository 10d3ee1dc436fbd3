import type { DayRange, ExportRow } from '@holdwell/core';
import type { Sql } from '../platform/device';
import { OWN_OR_SHARED } from './records';

export interface ExportScope extends DayRange {
  /** Null for all treatments. */
  treatmentId: string | null;
}

const IN_RANGE = 'date BETWEEN ?2 AND ?3';
// CROSS JOIN keeps treatments as the outer loop, so that each reads only its stretch of the index.
const DOSES = `treatments AS t CROSS JOIN doses ON treatmentId = t.id WHERE (?1 IS NULL OR t.id = ?1) AND ${IN_RANGE}`;
const ENTRIES = `symptomEntries AS e LEFT JOIN treatments AS t ON treatmentId = t.id
  WHERE (?1 IS NULL OR ${OWN_OR_SHARED}) AND ${IN_RANGE}`;
const APPOINTMENTS = `appointments WHERE ${IN_RANGE}`;

/** The scope cut into its calendar years that hold any record, in order. */
export function selectExportPages(
  sql: Sql,
  { treatmentId, from, to }: ExportScope,
): Promise<DayRange[]> {
  return sql.all(
    `SELECT min(date) AS "from", max(date) AS "to" FROM (
      SELECT date FROM ${DOSES} UNION ALL SELECT date FROM ${ENTRIES} UNION ALL SELECT date FROM ${APPOINTMENTS}
    ) GROUP BY substr(date, 1, 4) ORDER BY 1`,
    [treatmentId, from, to],
  );
}

export async function selectExportRows(
  sql: Sql,
  { treatmentId, from, to }: ExportScope,
): Promise<ExportRow[]> {
  const rows = await sql.all<Omit<ExportRow, 'symptoms'> & { symptoms: string }>(
    `SELECT 'dose' AS recordType, date, substr(takenAt, 12, 5) AS time, name AS treatment,
        NULL AS conditionScore, '[]' AS symptoms, '' AS place, note
      FROM ${DOSES}
    UNION ALL
    SELECT 'symptom', date, iif(substr(e.createdAt, 1, 10) = date, substr(e.createdAt, 12, 5), ''), name,
        conditionScore, symptoms, '', note
      FROM ${ENTRIES}
    UNION ALL
    SELECT 'appointment', date, substr(startsAt, 12, 5), NULL, NULL, '[]', place, note
      FROM ${APPOINTMENTS}
    ORDER BY 2, 3, 1`,
    [treatmentId, from, to],
  );
  return rows.map((row) => ({
    ...row,
    symptoms: JSON.parse(row.symptoms) as ExportRow['symptoms'],
  }));
}
