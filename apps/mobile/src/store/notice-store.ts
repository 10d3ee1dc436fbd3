import { Refusal } from '@holdwell/core';
import { create } from 'zustand';
import { describeError } from '../i18n/describe-error';

export interface Notice {
  kind: 'info' | 'timer' | 'failure';
  text: string;
  retry?: () => Promise<unknown>;
}

const NOTICE_MS = 6000;

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function clearNotice(): void {
  useNoticeStore.setState({ notice: null });
}

export function showNotice(text: string, kind: 'info' | 'timer' = 'info'): void {
  const notice = { kind, text };
  useNoticeStore.setState({ notice });
  setTimeout(() => useNoticeStore.getState().notice === notice && clearNotice(), NOTICE_MS);
}

/** A failure stays until it is dealt with. A refusal passes, since trying again would not help. */
export function showFailure(error: unknown, retry: () => Promise<unknown>): void {
  const text = describeError(error);
  if (error instanceof Refusal) showNotice(text);
  else useNoticeStore.setState({ notice: { kind: 'failure', text, retry } });
}

/** Runs what a tap asked for, and shows any failure with Retry. */
export async function attempt(action: () => Promise<unknown>): Promise<void> {
  clearNotice();
  await action().catch((error: unknown) => showFailure(error, action));
}
