import {
  FREE_NOTE_LIMIT,
  PREMIUM_NOTE_LIMIT,
  type DarkMode,
  type PremiumFeature,
  type ThemeColor,
  type TreatmentKind,
} from '@holdwell/core';

export const settingsStrings = {
  settings: {
    treatments: 'Treatments',
    routine: 'Daily routine',
    defaultTimer: 'Default timer',
    data: 'Your data',
    about: 'About',
    version: (version: string): string => `Holdwell ${version}`,
  },
  treatment: {
    defaultName: 'My treatment',
    add: 'Add treatment',
    name: 'Treatment name',
    kind: 'Kind',
    kinds: { cedar: 'Cedar pollen', dustMite: 'Dust mite', other: 'Other' } satisfies Record<
      TreatmentKind,
      string
    >,
    access: { writable: 'Active', readOnly: 'Read-only', archived: 'Archived' },
    accessNotes: {
      readOnly: 'Without Premium this treatment is read-only, and its reminders are paused.',
      archived: 'This treatment is archived. Its history is kept, and it gets no reminders.',
    },
    history: 'View history',
    archive: 'Archive',
    archiveTitle: 'Archive this treatment?',
    archiveBody:
      'Its reminders end. Its history is kept, and you can bring it back while there is room for it.',
    bringBack: 'Bring back',
  },
  appearance: {
    title: 'Appearance',
    summary: 'Theme colour and dark mode',
    color: 'Theme colour',
    colors: {
      '#5B8C7A': 'Sage',
      '#4F86B5': 'Sky',
      '#8B72B8': 'Lavender',
      '#C0677F': 'Rose',
      '#B5772E': 'Amber',
    } satisfies Record<ThemeColor, string>,
    mode: 'Dark mode',
    modes: { system: 'System', light: 'Light', dark: 'Dark' } satisfies Record<DarkMode, string>,
  },
  deleteAll: {
    title: 'Delete all data',
    warning:
      'This erases every treatment, dose, symptom entry, appointment and reminder on this phone, and cannot be undone.',
    kept: 'A Premium purchase is kept, as are exports that you have saved elsewhere.',
    word: 'DELETE',
    field: 'Type DELETE to confirm',
    confirm: 'Delete everything',
    finished: 'All data has been deleted.',
  },
  premium: {
    title: 'Holdwell Premium',
    badge: 'Premium',
    active: 'Premium is active',
    thanks: 'Every feature is unlocked.',
    pitch: 'Reports, export, a second treatment and more',
    alwaysFree: 'The dose log, timers and daily reminder stay free.',
    alsoIncluded: 'Also included',
    included: 'Included',
    features: {
      secondTreatment: {
        title: 'Two treatments',
        body: 'Separate records, streaks and reminders for each.',
      },
      reports: { title: 'Monthly reports', body: 'Doses, condition and symptoms, month by month.' },
      weekdayReminders: {
        title: 'Reminders by weekday',
        body: 'Different times on different days.',
      },
      export: { title: 'CSV export', body: 'Your records in a file to keep or share.' },
      longNotes: {
        title: 'Longer notes',
        body: `${PREMIUM_NOTE_LIMIT} characters in place of ${FREE_NOTE_LIMIT}.`,
      },
      appearance: { title: 'Themes and dark mode', body: 'Five colours, in light or dark.' },
      noAds: { title: 'No ads', body: 'Nothing on screen but your own records.' },
    } satisfies Record<PremiumFeature, { title: string; body: string }>,
    purchase: 'Get Premium',
    restore: 'Restore purchase',
    waiting: 'Waiting for the store…',
    unavailable: 'Purchases are unavailable in this version of Holdwell.',
    unreachable: 'The store could not be reached, and your plan is unchanged. Try again later.',
    notPremium: {
      purchase: 'The purchase was cancelled, and your plan is unchanged.',
      restore: 'The store has no earlier purchase to restore.',
    },
  },
};
