import type { Day, PremiumFeature } from '@holdwell/core';
import { router } from 'expo-router';

export function goHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openDose(treatment: string, date: Day): void {
  router.navigate({ pathname: '/dose/[date]', params: { date, treatment } });
}

export function openPaywall(feature: PremiumFeature): void {
  router.navigate({ pathname: '/paywall', params: { feature } });
}
