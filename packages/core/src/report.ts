import { dayOfMonth, daysBetween, rangeOfMonth, type Day, type Month } from './day';
import { SYMPTOM_TYPES, type SymptomEntry, type SymptomType } from './records';

export interface MonthRecords {
  /** In date order. */
  doseDays: Day[];
  entries: Pick<SymptomEntry, 'date' | 'conditionScore' | 'symptoms'>[];
  /** The treatment's first dose in any month. */
  firstDoseDay: Day | null;
}

export interface MonthReport {
  /** Null when none of the month lies between the treatment's start and today. */
  adherence: { percent: number; doses: number; days: number } | null;
  longestStreak: number;
  averageCondition: number | null;
  symptomCounts: { type: SymptomType; count: number }[];
  /** In date order. A day with several entries shows their mean. */
  dailyCondition: { date: Day; score: number }[];
}

const meanScore = (entries: MonthRecords['entries']): number =>
  entries.reduce((sum, { conditionScore }) => sum + conditionScore, 0) / entries.length;

/** Null when the month is empty. */
export function reportMonth(
  month: Month,
  { doseDays, entries, firstDoseDay }: MonthRecords,
  createdOn: Day,
  today: Day,
): MonthReport | null {
  if (doseDays.length === 0 && entries.length === 0) return null;

  const range = rangeOfMonth(month);
  const startedOn = firstDoseDay !== null && firstDoseDay < createdOn ? firstDoseDay : createdOn;
  const from = startedOn > range.from ? startedOn : range.from;
  const to = today < range.to ? today : range.to;
  const days = daysBetween(from, to) + 1;
  const doses = doseDays.filter((day) => day <= to).length;

  return {
    adherence: days > 0 ? { percent: Math.round((100 * doses) / days), doses, days } : null,
    longestStreak: longestRun(doseDays.map(dayOfMonth)),
    averageCondition: entries.length > 0 ? meanScore(entries) : null,
    symptomCounts: SYMPTOM_TYPES.map((type) => ({
      type,
      count: entries.filter(({ symptoms }) => symptoms.some((each) => each.type === type)).length,
    })),
    dailyCondition: [...new Set(entries.map(({ date }) => date))].sort().map((date) => ({
      date,
      score: meanScore(entries.filter((entry) => entry.date === date)),
    })),
  };
}

function longestRun(ascending: number[]): number {
  let longest = 0;
  let run = 0;
  ascending.forEach((value, index) => {
    run = ascending[index - 1] === value - 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  return longest;
}
