import type { NotificationResponse, Reminder, Snooze } from '@holdwell/core';
import type { Sql } from '../platform/device';

/** Phones replay only their latest presses. */
const RESPONSES_REMEMBERED = 200;

export async function replaceReminders(
  sql: Sql,
  treatmentId: string,
  reminders: Reminder[],
): Promise<void> {
  await sql.run('DELETE FROM reminders WHERE treatmentId = ?', [treatmentId]);
  for (const { id, time, enabled, weekdays } of reminders) {
    await sql.run('INSERT INTO reminders (id, treatmentId, time, enabled) VALUES (?, ?, ?, ?)', [
      id,
      treatmentId,
      time,
      Number(enabled),
    ]);
    await sql.run(
      'INSERT INTO reminderWeekdays (treatmentId, reminderId, weekday) SELECT ?, ?, value FROM json_each(?)',
      [treatmentId, id, JSON.stringify(weekdays)],
    );
  }
}

/** A treatment has one snooze. Snoozing an old reminder never makes it about an earlier day. */
export async function saveSnooze(
  sql: Sql,
  treatmentId: string,
  { day, until }: Snooze,
): Promise<void> {
  await sql.run(
    `INSERT INTO snoozes (treatmentId, day, until) VALUES (?1, ?2, ?3)
     ON CONFLICT DO UPDATE SET until = ?3, day = iif(day <= substr(?3, 1, 10), max(day, ?2), ?2)`,
    [treatmentId, day, until],
  );
}

/** True the first time that it is given a press, and false for each replay. */
export async function claimResponse(
  sql: Sql,
  { id, deliveredAt, action }: NotificationResponse,
): Promise<boolean> {
  const { changes } = await sql.run('INSERT OR IGNORE INTO handledResponses (key) VALUES (?)', [
    `${id}|${deliveredAt}|${action}`,
  ]);
  await sql.run(
    'DELETE FROM handledResponses WHERE position <= (SELECT max(position) FROM handledResponses) - ?',
    [RESPONSES_REMEMBERED],
  );
  return changes > 0;
}
