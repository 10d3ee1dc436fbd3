import type { Day } from '@holdwell/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { strings } from '../i18n';
import { logDose } from '../services/doses';
import { useAppStore } from '../store/app-store';
import { ask } from '../store/dialog-store';
import { attempt } from '../store/notice-store';
import { goHome, openDose } from './navigation';
import { useRuntime } from './use-app';

/** Follows up a press on a notification, which may have come before any screen was drawn. */
export function useNotificationRouting(): void {
  const app = useRuntime();
  const destination = useAppStore((state) => state.destination);
  const unclearDose = useAppStore((state) => state.unclearDose);

  useEffect(() => {
    if (!destination) return;
    useAppStore.setState({ destination: null });
    if (destination === 'timer') router.navigate('/timer');
    else goHome();
  }, [destination]);

  useEffect(() => {
    if (!unclearDose) return;
    useAppStore.setState({ unclearDose: null });
    const { treatmentId, date } = unclearDose;
    const { today } = app.stored().moment;
    const labelOf = (day: Day): string => strings.dates.relative(day, today);
    ask({
      title: strings.home.whichDayTitle,
      body: strings.home.whichDayBody(strings.dates.heading(date)),
      choices: [
        { label: labelOf(date), onChoose: () => openDose(treatmentId, date) },
        { label: labelOf(today), onChoose: () => attempt(() => logDose(app, treatmentId)) },
      ],
      cancelLabel: strings.common.notNow,
    });
  }, [app, unclearDose]);
}
