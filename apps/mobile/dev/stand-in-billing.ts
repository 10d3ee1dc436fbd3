import type { Billing, PremiumStatus } from '../src/platform/device';
import { useDevSettings } from './dev-settings';

async function answer(buying: boolean): Promise<PremiumStatus> {
  const { billing } = useDevSettings.getState();
  if (billing === 'fails') throw new Error('Network request failed');
  if (billing === 'slow') await new Promise((resolve) => setTimeout(resolve, 4000));
  if (buying && billing !== 'cancelled') useDevSettings.setState({ storeRecord: 'premium' });
  return { isPremium: useDevSettings.getState().storeRecord === 'premium' };
}

export const standInBilling: Billing = {
  getStatus: () => answer(false),
  purchase: () => answer(true),
  restore: () => answer(false),
};
