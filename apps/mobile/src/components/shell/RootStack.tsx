import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from '../../hooks/use-app';
import { useNotificationRouting } from '../../hooks/use-notification-routing';
import { useTheme } from '../../hooks/use-theme';
import { useAppStore } from '../../store/app-store';
import { Questions } from '../Dialog';

const BEHIND_ONBOARDING = [
  '(tabs)',
  'appearance',
  'appointment/[id]',
  'day/[date]',
  'delete-all',
  'dose/[date]',
  'export',
  'history/[id]',
  'paywall',
  'reminders',
  'symptom/[id]',
  'timer',
  'treatment/[id]',
];

export function RootStack(): ReactNode {
  return useAppStore(({ runtime }) => runtime !== null) && <Screens />;
}

function Screens(): ReactNode {
  const { background } = useTheme();
  const onboarded = useSnapshot(({ settings }) => settings.disclaimerAcceptedAt !== null);
  useNotificationRouting();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
        <Stack.Protected guard={onboarded}>
          {BEHIND_ONBOARDING.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <Questions />
    </>
  );
}
