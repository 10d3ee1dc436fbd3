import {
  allows,
  shownTreatment,
  type Day,
  type PremiumFeature,
  type Snapshot,
  type TreatmentStatus,
} from '@holdwell/core';
import { dequal } from 'dequal/lite';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import type { Runtime } from '../services/runtime';
import { useAppStore } from '../store/app-store';

export function useRuntime(): Runtime {
  return useAppStore((state) => state.runtime!);
}

/** Every write brings a new snapshot, so the part is compared by value before anything redraws. */
export function useSnapshot<Part>(select: (snapshot: Snapshot) => Part): Part {
  return useStoreWithEqualityFn(useAppStore, (state) => select(state.snapshot!), dequal);
}

export function useToday(): Day {
  return useSnapshot(({ moment }) => moment.today);
}

/** For the screens behind onboarding, which always have one. */
export function useShownTreatment<Part>(
  select: (treatment: TreatmentStatus, snapshot: Snapshot) => Part,
): Part {
  return useSnapshot((snapshot) => select(shownTreatment(snapshot)!, snapshot));
}

export function useAllows(feature: PremiumFeature): boolean {
  return useSnapshot(({ settings }) => allows(settings, feature));
}
