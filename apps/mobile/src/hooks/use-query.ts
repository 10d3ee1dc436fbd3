import { dequal } from 'dequal/lite';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Runtime } from '../services/runtime';
import { useAppStore } from '../store/app-store';
import { useRuntime } from './use-app';

export type Query<Data> =
  | { status: 'loading' }
  | { status: 'ready'; data: Data }
  | { status: 'failed'; error: unknown; retry(): void };

type Loader<Args extends string[], Data> = (app: Runtime, ...args: Args) => Promise<Data>;

function useLoader<Args extends string[], Data>(
  load: Loader<Args, Data>,
  args: Args,
  mode: 'once' | 'live' | 'paused',
): Query<Data> {
  const app = useRuntime();
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });
  const loadLatest = useEffectEvent(() => load(app, ...args));
  const key = JSON.stringify(args);

  useEffect(() => {
    if (mode === 'paused') return;
    let wanted = true;
    async function run(): Promise<void> {
      const next = await loadLatest().then(
        (data): Query<Data> => ({ status: 'ready', data }),
        (error: unknown): Query<Data> => ({ status: 'failed', error, retry: run }),
      );
      if (wanted) setQuery((shown) => (dequal(shown, next) ? shown : next));
    }
    void run();
    const unsubscribe = useAppStore.subscribe((state, before) => {
      if (mode === 'live' && state.snapshot !== before.snapshot) void run();
    });
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [key, mode]);

  return query;
}

/** For a list: reads again after each change, but only while its screen is in front. */
export function useLiveQuery<Args extends string[], Data>(
  load: Loader<Args, Data>,
  ...args: Args
): Query<Data> {
  return useLoader(load, args, useIsFocused() ? 'live' : 'paused');
}

/** For a form: reads once, so that nothing changes under the user's hands. */
export function useQueryOnce<Args extends string[], Data>(
  load: Loader<Args, Data>,
  ...args: Args
): Query<Data> {
  return useLoader(load, args, 'once');
}
