import { useState } from 'react';
import { strings } from '../i18n';
import { askStore, type StoreRequest } from '../services/premium';
import { attempt, showNotice } from '../store/notice-store';
import { useRuntime } from './use-app';
import { useSingleFlight } from './use-single-flight';

/** Purchase and restore, and whether one is waiting for the store. */
export function useStoreRequest(): [boolean, (request: StoreRequest) => Promise<void>] {
  const app = useRuntime();
  const [waiting, setWaiting] = useState(false);

  const send = useSingleFlight(async (request: StoreRequest) => {
    const { active, notPremium, unreachable, unavailable } = strings.premium;
    const messages = { premium: active, notPremium: notPremium[request], unreachable, unavailable };
    setWaiting(true);
    await attempt(async () => showNotice(messages[await askStore(app, request)]));
    setWaiting(false);
  });

  return [waiting, send];
}
