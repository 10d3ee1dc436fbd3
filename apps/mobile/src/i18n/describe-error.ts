import { Refusal } from '@holdwell/core';
import { strings } from '.';

export function describeError(error: unknown): string {
  if (error instanceof Refusal) {
    return error.reason === 'tooLong'
      ? strings.errors.tooLong(error.limit)
      : strings.refusals[error.reason];
  }
  const message = error instanceof Error ? error.message : String(error);
  if (/disk is full|no space left|out of space/i.test(message)) return strings.errors.storageFull;
  // Expo wraps a native error in the name of each call that it passed through.
  return strings.errors.system(message.replace(/^[^]*Caused by: /, ''));
}
