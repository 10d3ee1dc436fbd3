import { CONDITION_SCORES, SEVERITIES, SYMPTOM_TYPES, writableTreatments } from '@holdwell/core';
import seedrandom from 'seedrandom';
import type { Runtime } from '../../src/services/runtime';
import { dayAfter } from '../phone/wall-clock';

const SENTENCES = [
  'Windy day, lots of pollen.',
  'Slight tingling, gone in ten minutes.',
  '朝から鼻水が少し出た。',
  'Slept well 😴',
];

interface Options {
  /** How far back from yesterday. */
  days: number;
  seed: string;
  longNotes?: boolean;
  /** The share of days without a dose. */
  missed?: number;
}

/** Made-up history for every active treatment: doses, a daily symptom entry and a visit every four weeks. */
export function addSampleRecords(
  app: Runtime,
  { days, seed, longNotes, missed = 0.08 }: Options,
): Promise<void> {
  const random = seedrandom(seed);
  const pick = <Item>(items: readonly Item[]): Item => items[Math.floor(random() * items.length)]!;
  const note = (): string =>
    Array.from({ length: random() * (longNotes ? 50 : 1.4) }, () => pick(SENTENCES)).join(' ');

  return app.write(async (sql, before) => {
    const treatments = writableTreatments(before);
    const stamp = (date: string, time: string): string =>
      `${date}T${time}:00.000${before.moment.stamp.slice(23)}`;
    const dates = Array.from({ length: days }, (_, index) =>
      dayAfter(before.moment.today, index - days),
    );

    async function insertAll(table: string, rows: object[]): Promise<void> {
      const columns = Object.keys(rows[0] ?? {});
      const values = columns.map((column) => `value ->> '${column}'`);
      for (let start = 0; start < rows.length; start += 500) {
        await sql.run(
          `INSERT OR IGNORE INTO ${table} (id, ${columns}) SELECT hex(randomblob(18)), ${values} FROM json_each(?)`,
          [JSON.stringify(rows.slice(start, start + 500))],
        );
      }
    }

    for (const { id: treatmentId } of treatments) {
      const doses = dates
        .filter(() => random() >= missed)
        .map((date) => {
          const takenAt = stamp(date, pick(['07:42', '07:55', '08:03', '08:10']));
          return { treatmentId, date, takenAt, createdAt: takenAt, note: note() };
        });
      await insertAll('doses', doses);
    }
    await insertAll(
      'symptomEntries',
      dates.map((date) => ({
        treatmentId: pick(treatments).id,
        date,
        conditionScore: Math.max(pick(CONDITION_SCORES), pick(CONDITION_SCORES)),
        symptoms: SYMPTOM_TYPES.filter(() => random() < 0.2).map((type) => ({
          type,
          severity: pick(SEVERITIES),
        })),
        createdAt: stamp(date, '21:00'),
        note: note(),
      })),
    );
    await insertAll(
      'appointments',
      dates
        .filter((_, index) => (days - index) % 28 === 1)
        .map((date) => ({
          startsAt: stamp(dayAfter(date, 8), '10:30'),
          place: 'Allergy clinic',
          note: note(),
        })),
    );
  });
}
