import { updateSettings } from '../db/rows';
import type { Runtime } from './runtime';

export type StoreRequest = 'purchase' | 'restore';
export type StoreOutcome = 'premium' | 'notPremium' | 'unreachable' | 'unavailable';

export function canPurchase({ device }: Runtime): boolean {
  return device.billing !== undefined;
}

/** Only success changes the tier. */
export async function askStore(app: Runtime, request: StoreRequest): Promise<StoreOutcome> {
  const { billing } = app.device;
  if (!billing) return 'unavailable';
  const answer = await billing[request]().catch(() => null);
  if (!answer) return 'unreachable';
  if (!answer.isPremium) return 'notPremium';
  await app.write((sql, { moment }) =>
    updateSettings(sql, { isPremium: true, lastPremiumCheck: moment.stamp }),
  );
  return 'premium';
}

/** Learns of a lapse or a renewal. */
export async function checkPremium(app: Runtime): Promise<void> {
  const { billing } = app.device;
  if (!billing) return;
  const wasPremium = app.stored().settings.isPremium;
  try {
    const { isPremium } = await billing.getStatus();
    await app.write(async (sql, { settings, moment }) => {
      // A slow answer must not undo a purchase made while it was on its way.
      if (settings.isPremium !== wasPremium) return;
      await updateSettings(sql, { isPremium, lastPremiumCheck: moment.stamp });
    });
  } catch {
    // Offline, the last known tier holds until the next return to the app.
  }
}
