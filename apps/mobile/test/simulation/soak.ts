/** Lives many patient-years on every core, and counts what went wrong. */
import fc from 'fast-check';
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { FAULTS } from './audit';
import { histories, ZONES } from './histories';
import { runHistory } from './run-history';

const DAYS_A_YEAR = 365.25;
const { values } = parseArgs({
  options: {
    years: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    worker: { type: 'boolean' },
  },
});
const [years, seed] = [Number(values.years), Number(values.seed)];

function addCounts(total, counts) {
  for (const [name, count] of Object.entries(counts)) total[name] = (total[name] ?? 0) + count;
  return total;
}

async function live() {
  process.on('disconnect', () => process.exit());
  const total = { days: 0 };
  for (let index = 0; total.days < years * DAYS_A_YEAR; index += 1) {
    const [history] = fc.sample(histories, {
      seed: seed * 100_003 + index,
      numRuns: 1,
      unbiased: true,
    });
    const audit = await runHistory(history, { lookAhead: false }).catch((cause) => {
      throw new Error(JSON.stringify(history), { cause });
    });
    if (audit.faults.length > 0) console.error(audit.faults[0], JSON.stringify(history));
    addCounts(total, { ...audit.counts, histories: 1, steps: history.steps.length });
  }
  process.send(total, () => process.disconnect());
}

async function soak() {
  if (!(years > 0) || !Number.isInteger(seed))
    throw new Error('--years takes a positive number, and --seed a whole one.');
  const cores = availableParallelism();
  const shares = Array.from({ length: cores }, (_, core) => {
    const child = fork(__filename, [
      '--worker',
      `--years=${years / cores}`,
      `--seed=${seed * cores + core}`,
    ]);
    return new Promise((resolve, reject) =>
      child.on('message', resolve).on('exit', () => reject(new Error('A history broke a rule.'))),
    );
  });
  const { days, ...counts } = (await Promise.all(shares)).reduce(
    addCounts,
    Object.fromEntries(FAULTS.map((name) => [name, 0])),
  );

  const section = (apart) =>
    Object.fromEntries(
      Object.entries(counts)
        .filter(([name]) => name.includes(':') === apart)
        .sort(),
    );
  console.log(
    `${Math.round(days / DAYS_A_YEAR)} patient-years in ${ZONES.length} zones, seed ${seed}`,
  );
  console.table(section(false));
  console.log('Counted apart. "After" runs until the app is next opened.');
  console.table(section(true));
  if (FAULTS.some((name) => counts[name] > 0)) process.exitCode = 1;
}

void (values.worker ? live() : soak());
