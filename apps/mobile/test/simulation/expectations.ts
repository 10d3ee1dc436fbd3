import { dayAfter, occurrences, wallClock } from '../phone/wall-clock';

/** Reads the raw tables and works out, without the app's rules, who is to be reminded when. */
export function readWishes(sqlite) {
  const [{ isPremium }] = sqlite.all('SELECT isPremium FROM settings');
  const active = sqlite.all(
    'SELECT id FROM treatments WHERE NOT archived ORDER BY position LIMIT ?',
    [isPremium ? 2 : 1],
  );
  return active.map(({ id }) => {
    const reminders = sqlite.all(
      `SELECT time, ifnull(group_concat(weekday), '') AS weekdays FROM reminders
       LEFT JOIN reminderWeekdays ON reminderId = id WHERE reminders.treatmentId = ? AND enabled
       GROUP BY id ORDER BY count(weekday) DESC, time`,
      [id],
    );
    return {
      id,
      times: [0, 1, 2, 3, 4, 5, 6].map(
        (weekday) =>
          reminders.find(({ weekdays }) => !isPremium || weekdays.includes(weekday))?.time,
      ),
      logged: new Set(
        sqlite.all('SELECT date FROM doses WHERE treatmentId = ?', [id]).map(({ date }) => date),
      ),
    };
  });
}

/** The time at which that day is to be reminded of, if at all. */
export function wishedTime(wish, day) {
  return wish && !wish.logged.has(day) ? wish.times[new Date(day).getUTCDay()] : undefined;
}

/** The reminders that fall due after `from`, up to and including `until`. */
export function remindersDue(wishes, zone, from, until) {
  const due = [];
  const lastDay = wallClock(until, zone).day;
  for (let day = wallClock(from, zone).day; day <= lastDay; day = dayAfter(day, 1)) {
    for (const wish of wishes) {
      const time = wishedTime(wish, day);
      if (!time) continue;
      const {
        instants: [at],
        irregular,
      } = occurrences(day, time, zone);
      if (at > from && at <= until) due.push({ key: `${wish.id} ${day} ${time}`, at, irregular });
    }
  }
  return due;
}
