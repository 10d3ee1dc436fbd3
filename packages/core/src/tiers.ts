import {
  THEME_COLORS,
  type Appearance,
  type Settings,
  type Snapshot,
  type TreatmentStatus,
} from './records';
import { Refusal } from './refusal';

export const PREMIUM_FEATURES = [
  'secondTreatment',
  'reports',
  'weekdayReminders',
  'export',
  'longNotes',
  'appearance',
  'noAds',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export const FREE_NOTE_LIMIT = 200;
export const PREMIUM_NOTE_LIMIT = 2000;
export const MOST_ACTIVE_TREATMENTS = 2;
export const DEFAULT_APPEARANCE: Appearance = { themeColor: THEME_COLORS[0], darkMode: 'light' };

type Tier = Pick<Settings, 'isPremium'>;
type Holdings = Pick<Snapshot, 'settings' | 'treatments'>;
export type TreatmentAccess = 'writable' | 'readOnly' | 'archived';

export function allows({ isPremium }: Tier, feature: PremiumFeature): boolean {
  return isPremium && PREMIUM_FEATURES.includes(feature);
}

export function requireFeature(tier: Tier, feature: PremiumFeature): void {
  if (!allows(tier, feature)) throw new Refusal('needsPremium');
}

export function noteLimit(tier: Tier): number {
  return allows(tier, 'longNotes') ? PREMIUM_NOTE_LIMIT : FREE_NOTE_LIMIT;
}

export function appearanceInForce(settings: Settings): Appearance {
  return allows(settings, 'appearance') ? settings : DEFAULT_APPEARANCE;
}

export function activeTreatments({ treatments }: Holdings): TreatmentStatus[] {
  return treatments.filter(({ archived }) => !archived);
}

/** After a downgrade only the older of two active treatments takes new records. */
export function writableTreatments(holdings: Holdings): TreatmentStatus[] {
  const count = allows(holdings.settings, 'secondTreatment') ? MOST_ACTIVE_TREATMENTS : 1;
  return activeTreatments(holdings).slice(0, count);
}

export function findWritable(holdings: Holdings, id: string | null): TreatmentStatus | undefined {
  return writableTreatments(holdings).find((treatment) => treatment.id === id);
}

export function accessTo(holdings: Holdings, treatment: TreatmentStatus): TreatmentAccess {
  if (treatment.archived) return 'archived';
  return findWritable(holdings, treatment.id) ? 'writable' : 'readOnly';
}

/** The treatment on Home. There is none before onboarding ends. */
export function shownTreatment(holdings: Holdings): TreatmentStatus | undefined {
  return (
    findWritable(holdings, holdings.settings.activeTreatmentId) ?? writableTreatments(holdings)[0]
  );
}

export function requireTreatment({ treatments }: Holdings, id: string): TreatmentStatus {
  const treatment = treatments.find((candidate) => candidate.id === id);
  if (!treatment) throw new Refusal('missingRecord');
  return treatment;
}

export function requireWritable(holdings: Holdings, id: string): TreatmentStatus {
  const treatment = requireTreatment(holdings, id);
  if (accessTo(holdings, treatment) !== 'writable') throw new Refusal('readOnly');
  return treatment;
}

export function requireRoomForTreatment(holdings: Holdings): void {
  const count = activeTreatments(holdings).length;
  if (count > 0) requireFeature(holdings.settings, 'secondTreatment');
  if (count >= MOST_ACTIVE_TREATMENTS) throw new Refusal('tooManyTreatments');
}
