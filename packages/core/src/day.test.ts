import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  daysBetween,
  isDay,
  rangeOfMonth,
  weekdayOf,
  weekEndingOn,
} from './day';

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-1-1',
  '20270101',
  '0027-01-01',
  '2027-01-01T08:00',
  '',
  undefined,
  ['2027-01-01'],
])('%j is not a day', (text) => expect(isDay(text)).toBe(false));

test('days and months roll over, leap years included', () => {
  expect(isDay('2028-02-29')).toBe(true);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-12-31', '2028-03-01')).toBe(61);
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(rangeOfMonth('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('Sunday is weekday 0', () => {
  expect(weekEndingOn('2027-01-09').map(weekdayOf)).toEqual([0, 1, 2, 3, 4, 5, 6]);
});
