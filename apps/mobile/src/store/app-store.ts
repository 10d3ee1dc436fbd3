import type { DoseLog, Snapshot } from '@holdwell/core';
import { create } from 'zustand';
import type { Channel, DeliveryProblem } from '../services/notification-sync';
import type { Runtime } from '../services/runtime';
import type { StartFailure } from '../services/start';

interface AppState {
  /** Both are set before any route is drawn. */
  runtime: Runtime | null;
  snapshot: Snapshot | null;
  startFailure: StartFailure | null;
  delivery: Record<Channel, DeliveryProblem[]>;
  /** The dose that Undo would remove. */
  undoable: DoseLog | null;
  /** Where a press on a notification leads, until the router has gone there. */
  destination: 'home' | 'timer' | null;
  /** A press of Log dose on an earlier day's reminder, until the user has been asked. */
  unclearDose: Pick<DoseLog, 'treatmentId' | 'date'> | null;
}

export const useAppStore = create<AppState>(() => ({
  runtime: null,
  snapshot: null,
  startFailure: null,
  delivery: { reminders: [], timer: [] },
  undoable: null,
  destination: null,
  unclearDose: null,
}));
