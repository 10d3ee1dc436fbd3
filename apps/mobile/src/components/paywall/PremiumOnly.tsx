import type { PremiumFeature } from '@holdwell/core';
import type { ReactNode } from 'react';
import { useAllows } from '../../hooks/use-app';
import { Paywall } from './Paywall';

/** Shows the Paywall in a locked screen's place, so any link finds it and a purchase reveals the screen. */
export function PremiumOnly({
  feature,
  tab,
  children,
}: {
  feature: PremiumFeature;
  tab?: boolean;
  children: ReactNode;
}): ReactNode {
  return useAllows(feature) ? children : <Paywall wanted={feature} tab={tab} />;
}
