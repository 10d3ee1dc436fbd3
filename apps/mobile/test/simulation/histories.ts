import fc from 'fast-check';

export const ZONES = [
  'Asia/Tokyo',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'America/Santiago',
];

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const which = between(0, 5);
const zone = fc.constantFrom(...ZONES);
/** Midnight and the hours that clock changes touch come up often. */
const time = fc.constantFrom(
  '00:00',
  '00:20',
  '01:30',
  '02:15',
  '06:45',
  '08:00',
  '12:30',
  '21:00',
  '23:30',
  '23:59',
);

const step = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }),
});

/** A step in the app, which may meet a kill or a failure at one of its calls. */
const inApp = (weight, type, fields = {}) =>
  step(weight, type, {
    ...fields,
    fault: fc.oneof(
      { weight: 6, arbitrary: fc.constant(null) },
      {
        weight: 1,
        arbitrary: fc.record({ kind: fc.constantFrom('kill', 'fail'), atCall: between(0, 30) }),
      },
    ),
  });

const anyStep = fc.oneof(
  step(8, 'sleep', { minutes: between(1, 90) }),
  step(10, 'sleep', { minutes: between(90, 1800) }),
  step(6, 'sleep', { minutes: between(2 * 1440, 100 * 1440) }),
  step(7, 'sleepUntilItRings'),
  inApp(4, 'open'),
  inApp(2, 'launch'),
  inApp(1, 'watch', { seconds: between(1, 90) }),
  inApp(12, 'log', { which }),
  inApp(3, 'undo', { which }),
  inApp(2, 'backfill', { which, daysAgo: between(0, 8), time }),
  inApp(2, 'editDose', { which, daysAgo: between(0, 1), time }),
  inApp(9, 'press', { action: fc.constantFrom('snooze', 'log', 'open') }),
  inApp(2, 'startTimer', { length: fc.constantFrom(60, 300) }),
  inApp(1, 'cancelTimer'),
  inApp(1, 'sendTest'),
  inApp(3, 'setTime', { which, time }),
  inApp(2, 'switchReminder', { which, enabled: fc.constantFrom(true, true, false) }),
  inApp(3, 'setWeekday', { which, weekday: between(0, 6), selected: fc.boolean() }),
  inApp(1, 'addReminder', { which }),
  inApp(1, 'removeReminder', { which }),
  inApp(2, 'addTreatment'),
  inApp(1, 'archiveOrBringBack', { which }),
  inApp(2, 'setTier', { premium: fc.constantFrom(true, true, false) }),
  step(2, 'setPermission', { status: fc.constantFrom('granted', 'granted', 'granted', 'blocked') }),
  step(1, 'setExactAlarms', { allowed: fc.boolean() }),
  step(2, 'kill'),
  step(1, 'forceStop'),
  step(1, 'reboot'),
  step(2, 'fly', { zone }),
  step(2, 'shiftClock', { minutes: fc.oneof(between(-180, 180), between(-5 * 1440, 5 * 1440)) }),
  step(1, 'logDaysThenSetClockBack', { days: between(2, 4) }),
);

export const histories = fc.record({
  system: fc.constantFrom('ios', 'android'),
  zone,
  startDay: between(0, 364),
  twoTreatments: fc.boolean(),
  steps: fc.array(anyStep, { maxLength: 80, size: 'max' }),
});
