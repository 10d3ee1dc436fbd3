import { expect, test } from 'vitest';
import { applyReminderEdit } from './reminder-edits';
import { remindersInForce } from './reminders';

const free = { isPremium: false };
const premium = { isPremium: true };
const workdays = { id: 'work', time: '07:00', weekdays: [1, 2, 3, 4, 5], enabled: true };
const weekend = { id: 'rest', time: '09:30', weekdays: [0, 6], enabled: true };
const dailyTime = (reminders) => remindersInForce(reminders, free)[0].time;

test('the daily fallback is the enabled one with the most weekdays, and the earliest on a tie', () => {
  expect(remindersInForce([weekend, workdays], free)).toEqual([
    { ...workdays, weekdays: [0, 1, 2, 3, 4, 5, 6] },
  ]);
  expect(dailyTime([{ ...workdays, enabled: false }, weekend])).toBe('09:30');
  expect(dailyTime([weekend, { ...workdays, weekdays: [1, 2] }])).toBe('07:00');
});

test('on the free tier a new time changes the fallback alone, and Off disables all', () => {
  const edit = (change) => applyReminderEdit([workdays, weekend], { id: 'work', ...change }, free);
  expect(edit({ type: 'time', time: '21:00' })).toEqual([{ ...workdays, time: '21:00' }, weekend]);
  expect(edit({ type: 'enable', enabled: false }).map(({ enabled }) => enabled)).toEqual([
    false,
    false,
  ]);
  expect(() => edit({ type: 'weekday', weekday: 1, selected: false })).toThrow('needsPremium');
});

test('on the free tier a later time holds even when it would lose a tie', () => {
  const tied = [{ ...workdays, weekdays: [1, 2] }, weekend];
  expect(
    dailyTime(applyReminderEdit(tied, { id: 'work', type: 'time', time: '21:00' }, free)),
  ).toBe('21:00');
});

test('choosing a weekday takes it from the reminder that had it', () => {
  const edited = applyReminderEdit(
    [workdays, weekend],
    { id: 'rest', type: 'weekday', weekday: 5, selected: true },
    premium,
  );
  expect(edited.map(({ weekdays }) => weekdays)).toEqual([
    [1, 2, 3, 4],
    [0, 5, 6],
  ]);
});

test('a new reminder takes the weekdays that have none', () => {
  expect(applyReminderEdit([workdays], { id: 'new', type: 'add' }, premium)[1].weekdays).toEqual([
    0, 6,
  ]);
});
