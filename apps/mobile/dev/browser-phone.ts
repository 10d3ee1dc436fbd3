import { create } from 'zustand';
import type { Notifier } from '../src/platform/notifier';
import { systemClock } from '../src/platform/system-clock';
import { createMemoryNotifier } from '../test/phone/memory-notifier';
import {
  newPhoneState,
  SimulatedPhone,
  type Delivery,
  type PhoneState,
} from '../test/phone/simulated-phone';
import { usePanelOpen } from './dev-settings';

const STORAGE_KEY = 'holdwell-simulated-phone';

export const useTray = create<{ tray: Delivery[] }>(() => ({ tray: [] }));

export interface BrowserPhone {
  notifier: Notifier;
  /** Brings the phone up to the present, acts on it, and keeps the result for the next page load. */
  act<Result>(action: (phone: SimulatedPhone) => Result): Result;
}

/** A real call to the system answers in a later task. A timeout would stop with a test's clock. */
function laterTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

export function startBrowserPhone(): BrowserPhone {
  let saved = localStorage.getItem(STORAGE_KEY);
  const phone = new SimulatedPhone(
    saved ? (JSON.parse(saved) as PhoneState) : newPhoneState('android'),
    systemClock,
  );

  const act: BrowserPhone['act'] = (action) => {
    phone.catchUp();
    const result = action(phone);
    const text = JSON.stringify(phone.state);
    if (text !== saved) localStorage.setItem(STORAGE_KEY, (saved = text));
    useTray.setState({ tray: phone.state.tray });
    return result;
  };
  setInterval(() => act(() => {}), 1000);

  const notifier = createMemoryNotifier(phone, (_name, call) => laterTask().then(() => act(call)));
  // The dev panel plays the system's settings.
  return { act, notifier: { ...notifier, openSettings: async () => usePanelOpen.setState(true) } };
}
