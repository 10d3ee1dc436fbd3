import { doseOn, findWritable, nextReminder, timeOf } from '@holdwell/core';
import { strings } from '../i18n';
import { useAppStore } from '../store/app-store';
import { useSnapshot } from './use-app';

export function useNotificationsOff(): boolean {
  return useAppStore(({ delivery }) =>
    delivery.reminders.some((problem) => problem === 'askable' || problem === 'blocked'),
  );
}

/** When the treatment's next reminder is due, in words. Null when none is switched on. */
export function useNextReminder(treatmentId: string): string | null {
  return useSnapshot((snapshot) => {
    const { today } = snapshot.moment;
    const treatment = findWritable(snapshot, treatmentId);
    const next = treatment && nextReminder(treatment, snapshot);
    if (!next) return null;
    if (next.snoozedUntil) return strings.reminders.snoozed(timeOf(next.snoozedUntil));
    const when = `${strings.dates.relative(next.day, today)}, ${next.time}`;
    return strings.reminders.when(when, doseOn(treatment, today) !== undefined);
  });
}
