import { expect, test } from 'vitest';
import { momentAt, stampChoice } from './moment';

test('today is the date in the given zone', () => {
  const instant = Date.parse('2027-03-09T23:00Z');
  expect(momentAt(instant, 'Asia/Kolkata')).toMatchObject({
    today: '2027-03-10',
    stamp: '2027-03-10T04:30:00.000+05:30',
  });
  expect(momentAt(instant, 'America/Los_Angeles').today).toBe('2027-03-09');
});

test('a new time for a record from another zone keeps that zone’s offset', () => {
  expect(
    stampChoice('2027-03-10', '07:30', 'America/Los_Angeles', '2027-03-10T08:00:00.000+09:00'),
  ).toBe('2027-03-10T07:30:00.000+09:00');
});

test('a new time across a clock change takes the offset of that time', () => {
  expect(stampChoice('2027-03-28', '01:00', 'Europe/Berlin', '2027-03-28T08:00:00.000+02:00')).toBe(
    '2027-03-28T01:00:00.000+01:00',
  );
});

test.each([
  ['02:30', 'skippedTime'],
  ['24:00', 'badTime'],
  ['', 'badTime'],
])('%j on the day Berlin springs forward is refused', (time, reason) => {
  expect(() => stampChoice('2027-03-28', time, 'Europe/Berlin')).toThrow(reason);
});
