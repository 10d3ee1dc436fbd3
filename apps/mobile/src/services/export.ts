import { ALL_TIME, checkDay, CSV_HEAD, csvRows, Refusal, requireFeature } from '@holdwell/core';
import { selectExportPages, selectExportRows } from '../db/export-rows';
import type { Runtime } from './runtime';

export interface ExportChoice {
  /** Null for all dates. */
  range: { from: string; to: string } | null;
  /** Null for all treatments. */
  treatmentId: string | null;
}

/** Writes a year at a time, so memory stays flat. Returns the number of rows; with none, nothing is shared. */
export async function exportCsv(
  app: Runtime,
  { range, treatmentId }: ExportChoice,
  onProgress: (fraction: number) => void,
): Promise<number> {
  const { settings, moment } = app.stored();
  requireFeature(settings, 'export');
  const { from, to } = range
    ? { from: checkDay(range.from, 'from'), to: checkDay(range.to, 'to') }
    : ALL_TIME;
  if (to < from) throw new Refusal('rangeBackwards', 'to');

  const pages = await app.read((sql) => selectExportPages(sql, { treatmentId, from, to }));
  if (pages.length === 0) return 0;

  // The receiving app may read a file after the share sheet closes, so each one waits for the next.
  await app.device.exportFiles.removeAll();
  const file = await app.device.exportFiles.create(`holdwell-${moment.today}.csv`);
  await file.append(CSV_HEAD);
  let count = 0;
  for (const [index, page] of pages.entries()) {
    const rows = await app.read((sql) => selectExportRows(sql, { treatmentId, ...page }));
    await file.append(csvRows(rows));
    count += rows.length;
    onProgress((index + 1) / pages.length);
  }
  await file.share();
  return count;
}
