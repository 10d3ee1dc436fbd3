import fc from 'fast-check';
import { expect, test } from 'vitest';
import { histories } from './histories';
import { runHistory } from './run-history';

test('no history misses, doubles or wrongly fires a reminder', async () => {
  const delivered = { reminders: 0, snoozes: 0 };
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const { faults, counts } = await runHistory(history, { lookAhead: true });
      expect(faults).toEqual([]);
      delivered.reminders += counts['reminders delivered'] ?? 0;
      delivered.snoozes += counts['snoozes delivered'] ?? 0;
    }),
    { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? 120) },
  );
  expect(delivered.reminders).toBeGreaterThan(5000);
  expect(delivered.snoozes).toBeGreaterThan(10);
});
