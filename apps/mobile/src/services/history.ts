import {
  dayOf,
  monthOf,
  reportMonth,
  requireFeature,
  requireTreatment,
  type Day,
  type Month,
  type MonthReport,
} from '@holdwell/core';
import { selectMonthMarks, selectMonthRecords, type MonthMarks } from '../db/months';
import { selectDay, type DayRecords } from '../db/records';
import type { Runtime } from './runtime';

export type { DayRecords, MonthMarks };

export function loadDay(app: Runtime, treatmentId: string, day: Day): Promise<DayRecords> {
  return app.read((sql) => selectDay(sql, treatmentId, day));
}

export function loadMonthMarks(
  app: Runtime,
  treatmentId: string,
  month: Month,
): Promise<MonthMarks> {
  return app.read((sql) => selectMonthMarks(sql, treatmentId, month));
}

export interface LoadedReport {
  month: Month;
  report: MonthReport | null;
  /** The earliest month worth offering. */
  firstMonth: Month;
}

export async function loadReport(
  app: Runtime,
  treatmentId: string,
  month: Month,
): Promise<LoadedReport> {
  const snapshot = app.stored();
  requireFeature(snapshot.settings, 'reports');
  const createdOn = dayOf(requireTreatment(snapshot, treatmentId).createdAt);
  const records = await app.read((sql) => selectMonthRecords(sql, treatmentId, month));
  const [firstDay = createdOn] = [createdOn, records.firstDoseDay, records.firstEntryDay]
    .filter((day) => day !== null)
    .sort();
  return {
    month,
    report: reportMonth(month, records, createdOn, snapshot.moment.today),
    firstMonth: monthOf(firstDay),
  };
}
