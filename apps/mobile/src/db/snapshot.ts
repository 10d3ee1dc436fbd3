import type { Moment, Snapshot } from '@holdwell/core';
import type { Sql } from '../platform/device';
import { selectJson } from './rows';

// In these queries ?1 is today, ?2 is now, and `t` is one treatment.

const flag = (column: string): string => `json(iif(${column}, 'true', 'false'))`;
const DOSE_MARK = `json_object('id', id, 'date', date, 'takenAt', takenAt)`;
const OWN_DOSES = 'doses WHERE treatmentId = t.id';

/**
 * Walks back from yesterday in strides that double while every day is logged and halve when one is
 * not. Years of streak then take some thirty index counts, where a day-by-day walk takes thousands.
 */
const STREAK_TO_YESTERDAY = `
  WITH RECURSIVE walk (length, stride) AS (
    SELECT 0, 1
    UNION ALL
    SELECT length + stride * outcome.value, iif(outcome.value, stride * 2, stride / 2)
    FROM walk, json_each(json_array((
      SELECT count(*) = stride FROM ${OWN_DOSES}
        AND date >= date(?1, -(length + stride) || ' days') AND date < date(?1, -length || ' days')
    ))) AS outcome
    WHERE stride > 0
  )
  SELECT max(length) FROM walk`;

const REMINDERS = `
  SELECT json_group_array(json_object(
    'id', id, 'time', time, 'enabled', ${flag('enabled')},
    'weekdays', json((
      SELECT json_group_array(weekday ORDER BY weekday) FROM reminderWeekdays
      WHERE treatmentId = t.id AND reminderId = reminders.id
    ))
  ) ORDER BY position) FROM reminders WHERE treatmentId = t.id`;

const TREATMENTS = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'kind', kind, 'archived', ${flag('archived')}, 'createdAt', createdAt,
    'reminders', json((${REMINDERS})),
    'snooze', json((SELECT json_object('day', day, 'until', until) FROM snoozes WHERE treatmentId = t.id)),
    'recentDoses', json((
      SELECT json_group_array(${DOSE_MARK} ORDER BY date) FROM ${OWN_DOSES} AND date >= date(?1, '-6 days')
    )),
    'lastDose', json((SELECT ${DOSE_MARK} FROM ${OWN_DOSES} ORDER BY date DESC LIMIT 1)),
    'totalDays', totalDays,
    'streakToYesterday', (${STREAK_TO_YESTERDAY})
  ) ORDER BY position) FROM treatments AS t`;

const SNAPSHOT = `json_object(
  'settings', json((
    SELECT json_object(
      'disclaimerAcceptedAt', disclaimerAcceptedAt, 'defaultTimerSec', defaultTimerSec,
      'themeColor', themeColor, 'darkMode', darkMode, 'isPremium', ${flag('isPremium')},
      'activeTreatmentId', activeTreatmentId, 'lastPremiumCheck', lastPremiumCheck
    ) FROM settings
  )),
  'treatments', json((${TREATMENTS})),
  'timer', json((
    SELECT json_object(
      'id', id, 'durationSec', durationSec, 'startedAt', startedAt, 'endsAt', endsAt,
      'state', state, 'doseLogId', doseLogId
    ) FROM timers ORDER BY position DESC LIMIT 1
  )),
  'nextAppointment', json((
    SELECT json_object('id', id, 'startsAt', startsAt, 'place', place) FROM appointments
    WHERE startsAtSeconds > ?2 / 1000 ORDER BY startsAtSeconds LIMIT 1
  ))
)`;

export async function loadSnapshot(sql: Sql, moment: Moment): Promise<Snapshot> {
  const stored = await selectJson<Omit<Snapshot, 'moment'>>(sql, SNAPSHOT, [
    moment.today,
    moment.now,
  ]);
  return { moment, ...stored };
}
