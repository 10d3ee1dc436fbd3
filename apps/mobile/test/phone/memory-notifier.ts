import type { Notifier } from '../../src/platform/notifier';
import type { SimulatedPhone } from './simulated-phone';

/** Stands between the app and the phone, and may delay, count or fail a call. */
export type Bridge = <Result>(name: string, call: () => Result) => Promise<Result>;

export function createMemoryNotifier(phone: SimulatedPhone, bridge: Bridge): Notifier {
  const { state } = phone;
  const call: Bridge = (name, act) =>
    bridge(name, () => {
      phone.catchUp();
      return act();
    });

  return {
    keepsWeeklyTriggers: state.system === 'ios',
    schedule: (request) => call('schedule', () => phone.add(request)),
    cancel: (id) => call('cancel', () => phone.remove(id)),
    cancelAll: () => call('cancelAll', () => void Object.assign(state, { alarms: [], tray: [] })),
    pending: () => call('pending', () => state.alarms.map(({ request }) => request)),
    permission: () =>
      call('permission', () => ({
        status: state.status,
        exactAlarms: state.exactAlarms,
        muted: state.muted,
      })),
    requestPermission: () =>
      call('requestPermission', () => {
        if (state.status === 'askable') state.status = 'granted';
      }),
    requestExactAlarms: () => call('requestExactAlarms', () => phone.setExactAlarms(true)),
    openSettings: () => call('openSettings', () => {}),
    tray: () =>
      call('tray', () =>
        state.tray.map(({ request: { id, subject }, deliveredAt }) => ({
          id,
          subject,
          deliveredAt,
        })),
      ),
    dismiss: (id) => call('dismiss', () => phone.dismiss(id)),
    onResponse(listener) {
      phone.onResponse = listener;
      if (state.lastResponse) void listener(state.lastResponse);
    },
  };
}
