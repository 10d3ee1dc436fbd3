import Papa from 'papaparse';
import type { Day } from './day';
import type { Symptom } from './records';

export interface ExportRow {
  recordType: 'dose' | 'symptom' | 'appointment';
  date: Day;
  /** Empty for a symptom entry that was written on another day than it describes. */
  time: string;
  treatment: string | null;
  conditionScore: number | null;
  symptoms: Symptom[];
  place: string;
  note: string;
}

/** Excel reads UTF-8 only after a byte-order mark. */
export const CSV_HEAD = '\uFEFFrecord_type,date,time,treatment,condition_score,symptoms,note';

/** Japanese Excel also runs the full-width signs. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

/** Text to append after `CSV_HEAD`, or after earlier rows. */
export function csvRows(rows: ExportRow[]): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => [
    row.recordType,
    row.date,
    row.time,
    row.treatment ?? '',
    String(row.conditionScore ?? ''),
    row.symptoms.map(({ type, severity }) => `${type}:${severity}`).join(';'),
    // The format has no column for an appointment's place, so it leads the note.
    [row.place, row.note].filter(Boolean).join(' — '),
  ]);
  return `\r\n${Papa.unparse(cells, { quotes: true, escapeFormulae: FORMULA_START })}`;
}
