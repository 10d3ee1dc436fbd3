import { SECOND_MS } from '@holdwell/core';
import type { ComponentType } from 'react';
import type { Runtime } from './runtime';

/** A later ad would arrive under a finger that is already moving. */
const PATIENCE_MS = 2 * SECOND_MS;

/** Null when there is no ad, or it fails, or it is slow. */
export async function loadAd({ device }: Runtime): Promise<ComponentType | null> {
  if (!device.adSlot) return null;
  let late = false;
  const stopWaiting = device.clock.after(PATIENCE_MS, () => (late = true));
  try {
    const ad = await device.adSlot.load();
    return late ? null : ad;
  } catch {
    return null;
  } finally {
    stopWaiting();
  }
}
