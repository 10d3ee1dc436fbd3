import { expect, test } from 'vitest';
import { reportMonth } from './report';

const days = (...numbers) => numbers.map((day) => `2027-01-${String(day).padStart(2, '0')}`);
const report = (doseDays, createdOn, today, entries = []) =>
  reportMonth(
    '2027-01',
    { doseDays, entries, firstDoseDay: doseDays[0] ?? null },
    createdOn,
    today,
  );

test.each([
  ['up to today', days(1, 2, 3, 4, 5, 6, 7, 8, 9, 10), '2026-06-01', '2027-01-20', [50, 10, 20]],
  ['up to the end of a past month', days(1, 2), '2026-06-01', '2027-05-01', [6, 2, 31]],
  ['from the day of creation', days(18, 20), '2027-01-18', '2027-01-20', [67, 2, 3]],
  [
    'from a first dose backfilled to before creation',
    days(17, 18, 19, 20),
    '2027-01-20',
    '2027-01-20',
    [100, 4, 4],
  ],
  [
    'without a dose that travel left in the future',
    days(20, 21),
    '2027-01-20',
    '2027-01-20',
    [100, 1, 1],
  ],
])('adherence counts %s', (_, doseDays, createdOn, today, [percent, doses, span]) => {
  expect(report(doseDays, createdOn, today).adherence).toEqual({ percent, doses, days: span });
});

test('an empty month has no report', () => {
  expect(report([], '2026-06-01', '2027-01-20')).toBeNull();
});

test('the longest streak is the longest run', () => {
  expect(report(days(1, 2, 4, 5, 6, 9), '2026-06-01', '2027-01-20').longestStreak).toBe(3);
});

test('symptoms are averaged and counted, in a month before the treatment too', () => {
  const sneezing = [{ type: 'sneezing', severity: 'mild' }];
  const result = report([], '2027-02-01', '2027-02-10', [
    { date: '2027-01-05', conditionScore: 5, symptoms: sneezing },
    { date: '2027-01-02', conditionScore: 2, symptoms: sneezing },
    { date: '2027-01-05', conditionScore: 2, symptoms: [] },
  ]);
  expect(result).toMatchObject({
    adherence: null,
    averageCondition: 3,
    dailyCondition: [
      { date: '2027-01-02', score: 2 },
      { date: '2027-01-05', score: 3.5 },
    ],
  });
  expect(result.symptomCounts.filter(({ count }) => count > 0)).toEqual([
    { type: 'sneezing', count: 2 },
  ]);
});
