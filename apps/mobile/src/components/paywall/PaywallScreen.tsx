import { PREMIUM_FEATURES } from '@holdwell/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { goBack } from '../../hooks/navigation';
import { useSnapshot } from '../../hooks/use-app';
import { strings } from '../../i18n';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { Paywall } from './Paywall';

/** The Paywall for a locked control. A purchase returns to that control. */
export function PaywallScreen(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const isPremium = useSnapshot(({ settings }) => settings.isPremium);
  const [openedAsPremium] = useState(isPremium);

  useEffect(() => {
    if (isPremium && !openedAsPremium) goBack();
  }, [isPremium, openedAsPremium]);

  if (!isPremium) return <Paywall wanted={PREMIUM_FEATURES.find((each) => each === feature)} />;
  return (
    <Screen title={strings.premium.title}>
      <EmptyState
        icon="sparkles-outline"
        title={strings.premium.active}
        body={strings.premium.thanks}
      />
    </Screen>
  );
}
