import { isRunning, type TimerLength } from '@holdwell/core';
import { router } from 'expo-router';
import { strings } from '../i18n';
import { startTimer } from '../services/timer';
import { ask } from '../store/dialog-store';
import { attempt } from '../store/notice-store';
import { useRuntime } from './use-app';
import { useSingleFlight } from './use-single-flight';

/** Starts a timer and opens it, after a question if one is running. */
export function useStartTimer(): (length: TimerLength) => void {
  const app = useRuntime();
  const start = useSingleFlight((length: TimerLength) =>
    attempt(async () => {
      await startTimer(app, length);
      router.navigate('/timer');
    }),
  );

  return (length) => {
    if (!isRunning(app.stored().timer, app.device.clock.now())) return void start(length);
    ask({
      title: strings.timer.replaceTitle,
      body: strings.timer.replaceBody,
      choices: [{ label: strings.timer.replace, onChoose: () => start(length) }],
      cancelLabel: strings.timer.keepRunning,
    });
  };
}
