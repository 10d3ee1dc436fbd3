import {
  SNOOZE_MINUTES,
  type NotificationText,
  type ReminderWording,
  type TimerLength,
} from '@holdwell/core';

const timerName = (length: TimerLength): string => `${length / 60}-minute timer`;

/** It asks about the log, and never says to take anything. */
const doseWording: ReminderWording = (kind, name) => ({
  title: name === null ? 'Dose reminder' : `Dose reminder: ${name}`,
  body:
    kind === 'snooze'
      ? 'Asking again: have you logged your dose?'
      : 'Have you logged today’s dose?',
});

export const dailyStrings = {
  onboarding: {
    step: (step: number, steps: number): string => `Step ${step} of ${steps}`,
    welcome: 'Welcome to Holdwell',
    promise:
      'Log each dose in one tap, time the wait, and get a reminder on days that are not logged.',
    accept: 'I understand',
    treatmentTitle: 'Your treatment',
    next: 'Continue',
    reminderTitle: 'Stay on track',
    permissionTitle: 'Why notifications?',
    permissionWhy:
      'They let Holdwell ring when the wait is over, and remind you while the app is closed.',
    allow: 'Allow notifications',
  },
  disclaimer: {
    title: 'Not medical advice',
    body: 'Holdwell records what you enter and gives no dosing advice. It does not replace medical advice, diagnosis or treatment. Ask a doctor, pharmacist or other qualified professional about your treatment and any symptoms.',
    privacy: 'There is no account, and Holdwell sends your records nowhere.',
  },
  home: {
    title: 'Today',
    logDose: 'Log dose',
    opensEdit: 'Opens today’s dose to edit',
    notLogged: 'Not logged',
    loggedAt: (time: string): string => `Logged at ${time}`,
    lastDose: (when: string): string => `Last dose: ${when}`,
    noDoses: 'No doses recorded yet',
    tapToEdit: 'Tap to edit',
    treatmentState: (name: string, logged: boolean): string =>
      `${name}, ${logged ? 'logged today' : 'no dose today'}`,
    countForYesterday: 'Count for yesterday',
    countForYesterdayOnTwoLines: 'Count for\nyesterday',
    undo: 'Undo',
    week: 'The last seven days',
    dayState: (day: string, logged: boolean): string =>
      `${day}, ${logged ? 'dose logged' : 'no dose'}`,
    streak: 'Day streak',
    totalDays: 'Total days',
    nextAppointment: 'Next appointment',
    paused: (name: string): string =>
      `${name} is read-only without Premium, and its reminders are paused.`,
    whichDayTitle: 'Which day is this dose for?',
    whichDayBody: (day: string): string =>
      `That reminder was for ${day}. Nothing has been added yet.`,
  },
  timer: {
    title: 'Timer',
    idle: 'Time the wait',
    name: timerName,
    length: (length: TimerLength): string => `${length / 60} min`,
    offer: (length: TimerLength): string => `Start ${timerName(length)}`,
    running: (length: TimerLength): string => `${timerName(length)} running`,
    finished: (length: TimerLength, time: string): string =>
      `${timerName(length)} ended at ${time}`,
    left: (countdown: string): string => `${countdown} left`,
    open: 'Open the running timer',
    doneAt: (time: string): string => `Timer completed at ${time}`,
    done: 'Done',
    ended: 'Timer done. The wait is over.',
    none: 'No timer is running',
    cancelled: 'Timer cancelled',
    chooseLength: 'Choose a length to start one.',
    undoDose: 'Undo dose',
    cancel: 'Cancel',
    restart: 'Restart',
    startLong: 'Start 5 min',
    replaceTitle: 'Replace the running timer?',
    replaceBody: 'Only one timer runs at a time.',
    replace: 'Replace',
    keepRunning: 'Keep it running',
  },
  reminders: {
    title: 'Reminders',
    daily: 'Daily reminder',
    numbered: (position: number): string => `Reminder ${position}`,
    single: 'Reminder',
    skipsLogged: 'Silent on days that are logged',
    inactive: 'inactive — notifications off',
    off: 'No reminder is on',
    next: 'Next reminder',
    when: (when: string, todayLogged: boolean): string =>
      todayLogged ? `${when}. Today is logged.` : when,
    snoozed: (time: string): string => `Snoozed until ${time}`,
    weekdays: 'Weekdays',
    chooseWeekdays: 'Choose weekdays',
    noWeekdays: 'No day is chosen, so this one will not ring.',
    add: 'Add another time',
    remove: 'Remove this time',
    test: 'Send a test reminder',
    testSent: 'A test reminder will arrive in five seconds.',
    testBlocked: 'The test cannot be sent until notifications are allowed.',
  },
  delivery: {
    reminders: {
      askable: 'With notifications off, reminders are saved but cannot ring.',
      blocked: 'With notifications off, reminders are saved but cannot ring.',
      failed: 'The phone did not accept a change to your reminders. Holdwell keeps trying.',
      muted: 'Reminders are muted in the phone’s settings.',
      inexact: 'Exact alarms are off, so a reminder can be up to an hour late.',
    },
    timer: {
      askable: 'With notifications off, this timer will not ring. Keep this screen open.',
      blocked: 'With notifications off, this timer will not ring. Keep this screen open.',
      failed: 'The phone did not accept a change to the timer’s alarm. Holdwell keeps trying.',
      muted: 'The timer is muted in the phone’s settings, so it will not ring.',
      inexact: 'Exact alarms are off, so this timer can ring late if you leave the app.',
    },
    fixes: {
      askable: 'Allow notifications',
      blocked: 'Open settings',
      failed: 'Try again',
      muted: 'Open settings',
      inexact: 'Allow exact alarms',
    },
  },
  notifications: {
    channels: { reminders: 'Dose reminders', timer: 'Timer' },
    buttons: { log: 'Log dose', snooze: `Snooze ${SNOOZE_MINUTES} min` },
    dose: doseWording,
    timer: (length: TimerLength): NotificationText => ({
      title: 'The wait is over',
      body: `Your ${timerName(length)} has ended.`,
    }),
    test: { title: 'Test reminder', body: 'Reminders reach this phone.' },
  },
};
