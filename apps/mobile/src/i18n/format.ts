import {
  dayOf,
  daysBetween,
  formatDate,
  timeOf,
  yearOf,
  type Day,
  type Month,
  type Stamp,
} from '@holdwell/core';

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const dates = {
  brief: (day: Day): string => formatDate(day, 'd LLL'),
  heading: (day: Day): string => formatDate(day, 'cccc, d LLLL'),
  full: (day: Day): string => formatDate(day, 'cccc, d LLLL yyyy'),
  field: (day: Day): string => formatDate(day, 'ccc d LLL yyyy'),
  month: (month: Month): string => formatDate(month, 'LLLL yyyy'),
  monthName: (month: Month): string => formatDate(month, 'LLLL'),
  short: (day: Day, today: Day): string =>
    yearOf(day) === yearOf(today) ? formatDate(day, 'ccc d LLL') : dates.field(day),
  relative: (day: Day, today: Day): string =>
    NEARBY_DAYS[daysBetween(today, day)] ?? dates.short(day, today),
  relativeStamp: (stamp: Stamp, today: Day): string =>
    `${dates.relative(dayOf(stamp), today)}, ${timeOf(stamp)}`,
};
