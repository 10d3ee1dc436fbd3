import { timeOf } from '@holdwell/core';
import { dequal } from 'dequal/lite';
import { strings } from '../i18n';
import type { Device } from '../platform/device';
import { loadFonts } from '../platform/load-fonts';
import type { AppEvent, Presenter } from '../services/runtime';
import { startApp, startFailureOf } from '../services/start';
import { useAppStore } from './app-store';
import { showFailure, showNotice } from './notice-store';

const UNDO_MS = 10_000;
let undoTimeout: ReturnType<typeof setTimeout> | undefined;

function announce(event: AppEvent): void {
  switch (event.type) {
    case 'doseLogged':
      clearTimeout(undoTimeout);
      undoTimeout = setTimeout(() => useAppStore.setState({ undoable: null }), UNDO_MS);
      return useAppStore.setState({ undoable: event.dose });
    case 'doseDayUnclear':
      return useAppStore.setState({
        unclearDose: { treatmentId: event.treatmentId, date: event.day },
      });
    case 'notificationOpened':
      return useAppStore.setState({ destination: event.screen });
    case 'snoozed':
      return showNotice(strings.reminders.snoozed(timeOf(event.until)));
    case 'failed':
      return showFailure(event.error, event.retry);
    case 'timerEnded': {
      // The user is told once: by the notification where it can ring, and otherwise here.
      const cannotRing = useAppStore
        .getState()
        .delivery.timer.some((problem) => problem !== 'inexact');
      if (cannotRing) showNotice(strings.timer.ended, 'timer');
    }
  }
}

const presenter: Presenter = {
  announce,
  showSnapshot: (snapshot) => useAppStore.setState({ snapshot }),
  showDelivery(channel, problems) {
    const { delivery } = useAppStore.getState();
    if (!dequal(delivery[channel], problems))
      useAppStore.setState({ delivery: { ...delivery, [channel]: problems } });
  },
};

let launching = false;

/** Starts the services, with the store as their screen. After a failure it may be called again. */
export async function launch(device: Device): Promise<void> {
  if (launching) return;
  launching = true;
  try {
    // The system's font will do if ours does not load.
    const [runtime] = await Promise.all([startApp(device, presenter), loadFonts().catch(() => {})]);
    useAppStore.setState({ runtime, startFailure: null });
  } catch (error) {
    launching = false;
    useAppStore.setState({ startFailure: startFailureOf(error) });
  }
}
