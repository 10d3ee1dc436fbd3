import type { Day, Weekday } from './day';
import type { Moment, Stamp, TimeOfDay } from './moment';

export const TREATMENT_KINDS = ['cedar', 'dustMite', 'other'] as const;
export type TreatmentKind = (typeof TREATMENT_KINDS)[number];

export interface Treatment {
  id: string;
  name: string;
  kind: TreatmentKind;
  archived: boolean;
  createdAt: Stamp;
}

export interface DoseLog {
  id: string;
  treatmentId: string;
  date: Day;
  takenAt: Stamp;
  note: string;
  createdAt: Stamp;
}
export type DoseMark = Pick<DoseLog, 'id' | 'date' | 'takenAt'>;

export const TIMER_LENGTHS = [60, 300] as const;
export type TimerLength = (typeof TIMER_LENGTHS)[number];

export interface TimerSession {
  id: string;
  durationSec: TimerLength;
  startedAt: Stamp;
  endsAt: Stamp;
  state: 'running' | 'completed' | 'cancelled';
  doseLogId: string | null;
}

export const CONDITION_SCORES = [1, 2, 3, 4, 5] as const;
export type ConditionScore = (typeof CONDITION_SCORES)[number];

export const SYMPTOM_TYPES = [
  'sneezing',
  'runnyNose',
  'itchyEyes',
  'mouthItching',
  'throatIrritation',
  'swelling',
  'other',
] as const;
export type SymptomType = (typeof SYMPTOM_TYPES)[number];

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export type Severity = (typeof SEVERITIES)[number];

export interface Symptom {
  type: SymptomType;
  severity: Severity;
}

export interface SymptomEntry {
  id: string;
  treatmentId: string | null;
  date: Day;
  conditionScore: ConditionScore;
  symptoms: Symptom[];
  note: string;
  createdAt: Stamp;
}

export interface Appointment {
  id: string;
  startsAt: Stamp;
  place: string;
  note: string;
}

export interface Reminder {
  id: string;
  time: TimeOfDay;
  weekdays: readonly Weekday[];
  enabled: boolean;
}

export interface Snooze {
  /** The day of the reminder that was snoozed, which midnight does not change. */
  day: Day;
  until: Stamp;
}

export const DARK_MODES = ['system', 'light', 'dark'] as const;
export type DarkMode = (typeof DARK_MODES)[number];

export const THEME_COLORS = ['#5B8C7A', '#4F86B5', '#8B72B8', '#C0677F', '#B5772E'] as const;
export type ThemeColor = (typeof THEME_COLORS)[number];

export interface Appearance {
  themeColor: ThemeColor;
  darkMode: DarkMode;
}

export interface Settings extends Appearance {
  disclaimerAcceptedAt: Stamp | null;
  defaultTimerSec: TimerLength;
  isPremium: boolean;
  /** Null only until onboarding ends. */
  activeTreatmentId: string | null;
  lastPremiumCheck: Stamp | null;
}

export interface TreatmentStatus extends Treatment {
  reminders: Reminder[];
  snooze: Snooze | null;
  /** The last seven days, and any dose that travel has left in the future. */
  recentDoses: DoseMark[];
  lastDose: DoseMark | null;
  totalDays: number;
  streakToYesterday: number;
}

/** All that Home and the reminder plan need. Its size does not grow with the years. */
export interface Snapshot {
  moment: Moment;
  settings: Settings;
  /** Oldest first. */
  treatments: TreatmentStatus[];
  /** The latest session, in whatever state. */
  timer: TimerSession | null;
  nextAppointment: Omit<Appointment, 'note'> | null;
}
