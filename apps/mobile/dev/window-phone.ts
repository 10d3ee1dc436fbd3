import {
  checkDay,
  mainReminder,
  shownTreatment,
  stampChoice,
  type NotificationResponse,
} from '@holdwell/core';
import { insertDoseOnce } from '../src/db/records';
import { finishOnboarding, ONBOARDING_DEFAULTS } from '../src/services/onboarding';
import { editReminder } from '../src/services/reminders';
import type { Runtime } from '../src/services/runtime';
import { addTreatment } from '../src/services/treatments';
import { useAppStore } from '../src/store/app-store';
import type { Delivery } from '../test/phone/simulated-phone';
import { addSampleRecords } from '../test/support/sample-records';
import type { BrowserPhone } from './browser-phone';
import { useDevSettings, type DevSettings } from './dev-settings';
import { returnToApp } from './system-events';

function describe({
  request,
  deliveredAt,
}: Delivery): Record<'kind' | 'at' | 'title' | 'body', string> {
  return {
    kind: request.subject.kind,
    at: new Date(deliveredAt).toISOString(),
    title: request.title,
    body: request.body,
  };
}

function createCalls(
  app: Runtime,
  { act }: BrowserPhone,
): Record<string, (...args: never[]) => unknown> {
  return {
    onboard() {
      act(({ state }) => (state.status = 'granted'));
      return finishOnboarding(app, ONBOARDING_DEFAULTS, true);
    },
    addDoses: (dates: string[]) =>
      app.write(async (sql, before) => {
        const { zone } = before.moment;
        const treatmentId = shownTreatment(before)!.id;
        for (const date of dates.map((text) => checkDay(text))) {
          const takenAt = stampChoice(date, '08:00', zone);
          await insertDoseOnce(sql, {
            id: app.device.newId(),
            treatmentId,
            date,
            takenAt,
            createdAt: takenAt,
            note: '',
          });
        }
      }),
    async setReminder(time: string) {
      const treatment = shownTreatment(app.stored())!;
      const { id } = mainReminder(treatment.reminders)!;
      await editReminder(app, treatment.id, { id, type: 'time', time });
      await editReminder(app, treatment.id, { id, type: 'enable', enabled: true });
    },
    setPermission(answer: 'granted' | 'denied') {
      act(({ state }) => (state.status = answer === 'granted' ? 'granted' : 'blocked'));
      return returnToApp();
    },
    setPremium(isPremium: boolean) {
      useDevSettings.setState({ storeRecord: isPremium ? 'premium' : 'free' });
      return returnToApp();
    },
    pendingCount: () => act(({ state }) => state.alarms.length),
    upcoming: (days: number) => act((phone) => phone.forecast(days).map(describe)),
    tray: () =>
      act(({ state }) =>
        state.tray.map((delivery) => ({ id: delivery.request.id, ...describe(delivery) })),
      ),
    press: (id: string, action: NotificationResponse['action']) =>
      act((phone) => phone.press(id, action)),

    addTreatment: (name: string) => addTreatment(app, { ...ONBOARDING_DEFAULTS, name }),
    addSampleRecords: (options: Parameters<typeof addSampleRecords>[1]) =>
      addSampleRecords(app, options),
    setStandIns: (settings: Partial<DevSettings>) => useDevSettings.setState(settings),
  };
}

/** Defines `window.phone`, which scripts drive the preview through, once the app is ready. */
export function exposeWindowPhone(browserPhone: BrowserPhone): void {
  const unsubscribe = useAppStore.subscribe(({ runtime }) => {
    if (!runtime) return;
    unsubscribe();
    const calls = Object.entries(createCalls(runtime, browserPhone)).map(([name, call]) => [
      name,
      async (...args: never[]) => {
        await runtime.idle();
        const result = await call(...args);
        await runtime.idle();
        return result;
      },
    ]);
    Object.assign(window, { phone: Object.fromEntries(calls) });
  });
}
