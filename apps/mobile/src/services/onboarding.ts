import { DEFAULT_REMINDER_TIME, type TimerLength } from '@holdwell/core';
import { updateSettings } from '../db/rows';
import { strings } from '../i18n';
import { fixDelivery } from './reminders';
import type { Runtime } from './runtime';
import { insertTreatment, type NewTreatment } from './treatments';

export interface OnboardingChoices extends NewTreatment {
  defaultTimerSec: TimerLength;
}

export const ONBOARDING_DEFAULTS: OnboardingChoices = {
  name: strings.treatment.defaultName,
  kind: 'other',
  remind: true,
  time: DEFAULT_REMINDER_TIME,
  defaultTimerSec: 60,
};

/** Saves before it asks for permission, so that leaving at the system's prompt loses nothing. */
export async function finishOnboarding(
  app: Runtime,
  choices: OnboardingChoices,
  askPermission: boolean,
): Promise<void> {
  await app.write(async (sql, before) => {
    if (before.settings.disclaimerAcceptedAt !== null) return;
    await insertTreatment(app, sql, before, choices);
    await updateSettings(sql, {
      disclaimerAcceptedAt: before.moment.stamp,
      defaultTimerSec: choices.defaultTimerSec,
    });
  });
  if (askPermission) await fixDelivery(app, 'askable');
}
