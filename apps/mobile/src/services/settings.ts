import { requireFeature, type Appearance, type TimerLength } from '@holdwell/core';
import { updateSettings } from '../db/rows';
import type { Runtime } from './runtime';

export function setDefaultTimer(app: Runtime, defaultTimerSec: TimerLength): Promise<void> {
  return app.write((sql) => updateSettings(sql, { defaultTimerSec }));
}

export function setAppearance(app: Runtime, change: Partial<Appearance>): Promise<void> {
  return app.write((sql, { settings }) => {
    requireFeature(settings, 'appearance');
    return updateSettings(sql, change);
  });
}
