import { WEEKDAYS, type Weekday } from './day';
import { checkTime } from './moment';
import type { Reminder, Settings } from './records';
import { Refusal } from './refusal';
import { DEFAULT_REMINDER_TIME, mainReminder } from './reminders';
import { allows } from './tiers';

export const MOST_REMINDERS = WEEKDAYS.length;

export type ReminderEdit = { id: string } & (
  | { type: 'time'; time: string }
  | { type: 'enable'; enabled: boolean }
  | { type: 'weekday'; weekday: Weekday; selected: boolean }
  | { type: 'add' }
  | { type: 'remove' }
);

/** One treatment's reminders after an edit. */
export function applyReminderEdit(
  reminders: Reminder[],
  edit: ReminderEdit,
  settings: Settings,
): Reminder[] {
  return allows(settings, 'weekdayReminders')
    ? editOne(reminders, edit)
    : editDaily(reminders, edit);
}

/** The free tier sees one daily reminder. Stored weekdays stay, ready for a renewal. */
function editDaily(reminders: Reminder[], edit: ReminderEdit): Reminder[] {
  if (edit.type === 'enable') return reminders.map((each) => ({ ...each, enabled: edit.enabled }));
  if (edit.type !== 'time') throw new Refusal('needsPremium');

  const main = mainReminder(reminders);
  if (!main || main.time === edit.time) return reminders;
  // A later time can hand a tie to another reminder, which must then take the new time too.
  return editDaily(editOne(reminders, { ...edit, id: main.id }), edit);
}

function editOne(reminders: Reminder[], edit: ReminderEdit): Reminder[] {
  if (edit.type === 'add') {
    if (reminders.length >= MOST_REMINDERS) throw new Refusal('tooManyReminders');
    const weekdays = WEEKDAYS.filter(
      (day) => !reminders.some((each) => each.weekdays.includes(day)),
    );
    return [...reminders, { id: edit.id, time: DEFAULT_REMINDER_TIME, weekdays, enabled: true }];
  }

  const target = reminders.find(({ id }) => id === edit.id);
  if (!target) throw new Refusal('missingRecord');
  const withChange = (change: Partial<Reminder>): Reminder[] =>
    reminders.map((each) => (each === target ? { ...each, ...change } : each));

  switch (edit.type) {
    case 'time':
      return withChange({ time: checkTime(edit.time) });
    case 'enable':
      return withChange({ enabled: edit.enabled });
    case 'remove':
      // A treatment keeps one reminder, so that there is always a switch to turn back on.
      return reminders.length > 1
        ? reminders.filter((each) => each !== target)
        : withChange({ enabled: false });
    case 'weekday':
      if (!edit.selected)
        return withChange({ weekdays: target.weekdays.filter((day) => day !== edit.weekday) });
      return reminders.map((each) => ({
        ...each,
        weekdays: WEEKDAYS.filter((day) =>
          day === edit.weekday ? each === target : each.weekdays.includes(day),
        ),
      }));
  }
}
