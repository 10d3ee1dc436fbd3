import { Refusal } from '@holdwell/core';

export function existing<Found>(record: Found | null): Found {
  if (record === null) throw new Refusal('missingRecord');
  return record;
}
