import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useNotificationRouting } from '../../hooks/use-notification-routing';
import { useTheme } from '../../hooks/use-theme';
import { useAppStore } from '../../store/app-store';
import { Questions } from '../Dialog';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';

/** Onboarding takes the place of every route, so no link leads past the disclaimer. */
export function RootStack(): ReactNode {
  const ready = useAppStore(({ runtime }) => runtime !== null);
  const onboarded = useAppStore(({ snapshot }) => Boolean(snapshot?.settings.disclaimerAcceptedAt));
  return ready && (onboarded ? <Screens /> : <OnboardingScreen />);
}

function Screens(): ReactNode {
  const { background } = useTheme();
  useNotificationRouting();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}
      />
      <Questions />
    </>
  );
}
