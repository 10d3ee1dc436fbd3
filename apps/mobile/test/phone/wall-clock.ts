// Built straight on Intl, so that a fault in the app's own date rules cannot hide behind the same fault here.

export const DAY = 86_400_000;

const formats = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

function measureOffset(instant: number, timeZone: string): number {
  if (!formats.has(timeZone))
    formats.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
    );
  const offset = formats.get(timeZone)!.format(instant).split('GMT')[1];
  return -Date.parse(`1970-01-01T00:00${offset || 'Z'}`);
}

function offsetAtMidnight(dayNumber: number, zone: string): number {
  const key = zone + dayNumber;
  if (!midnightOffsets.has(key)) midnightOffsets.set(key, measureOffset(dayNumber * DAY, zone));
  return midnightOffsets.get(key)!;
}

function offsetAt(instant: number, zone: string): number {
  const dayNumber = Math.floor(instant / DAY);
  const offset = offsetAtMidnight(dayNumber, zone);
  return offset === offsetAtMidnight(dayNumber + 1, zone) ? offset : measureOffset(instant, zone);
}

export function wallClock(
  instant: number,
  zone: string,
): { day: string; time: string; weekday: number } {
  const shifted = new Date(instant + offsetAt(instant, zone));
  const text = shifted.toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16), weekday: shifted.getUTCDay() };
}

export function dayAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

/** When a wall-clock time comes. A clock change makes it `irregular`: it comes twice, or an hour late. */
export function occurrences(
  day: string,
  time: string,
  zone: string,
): { instants: number[]; irregular: boolean } {
  const asIfUtc = Date.parse(`${day}T${time}Z`);
  const offsets = [offsetAt(asIfUtc - DAY, zone), offsetAt(asIfUtc + DAY, zone)] as const;
  const instants = [...new Set(offsets)]
    .filter((offset) => offsetAt(asIfUtc - offset, zone) === offset)
    .map((offset) => asIfUtc - offset);
  return {
    instants: instants.length > 0 ? instants : [asIfUtc - offsets[0]],
    irregular: instants.length !== 1,
  };
}
