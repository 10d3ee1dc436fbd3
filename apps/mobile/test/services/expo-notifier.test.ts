import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createExpoNotifier } from '../../src/platform/expo-notifier';

const { expo, Platform } = vi.hoisted(() => {
  const functions = `
    addNotificationResponseReceivedListener clearLastNotificationResponse getAllScheduledNotificationsAsync
    getExactAlarmPermissionsAsync getLastNotificationResponse getNotificationChannelsAsync getPermissionsAsync
    requestPermissionsAsync scheduleNotificationAsync setNotificationCategoryAsync setNotificationChannelAsync
    setNotificationHandler`;
  return {
    Platform: { OS: 'ios' },
    expo: {
      ...Object.fromEntries(
        functions
          .trim()
          .split(/\s+/)
          .map((name) => [name, vi.fn()]),
      ),
      AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
      SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
    },
  };
});
vi.mock('expo-notifications', () => expo);
vi.mock('expo-linking', () => ({}));
vi.mock('react-native', () => ({ Platform }));

const text = { title: 'Title', body: 'Body' };
const at = { type: 'date', at: 1_800_000_000_000 };
const timer = { id: 'timer', subject: { kind: 'timer', timerId: 's' }, trigger: at, ...text };
const snooze = {
  id: 'snooze:t',
  subject: { kind: 'snooze', treatmentId: 't', day: '2027-01-11' },
  trigger: at,
  ...text,
};
const sundays = {
  id: 'reminder:t:weekday-0',
  subject: { kind: 'reminder', treatmentId: 't', weekday: 0 },
  trigger: { type: 'weekly', weekday: 0, time: '08:05' },
  setAfter: '2027-01-10',
  ...text,
};

describe.each(['ios', 'android'])('on %s', (system) => {
  let notifier;
  beforeEach(() => {
    vi.resetAllMocks();
    Platform.OS = system;
    notifier = createExpoNotifier();
  });

  const buttons = { categoryIdentifier: 'doseReminder' };
  test.each([
    [
      timer,
      {},
      { type: 'date', date: 1_800_000_000_000, channelId: 'timer', delivery: 'alarmClock' },
    ],
    [{ ...timer, trigger: { type: 'now' } }, {}, { channelId: 'timer' }],
    [sundays, buttons, { type: 'weekly', weekday: 1, hour: 8, minute: 5, channelId: 'reminders' }],
    [snooze, buttons, { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' }],
  ])('$id is requested exactly so, and reads back whole', async (request, extra, trigger) => {
    await notifier.schedule(request);
    const content = {
      ...text,
      sound: true,
      interruptionLevel: 'timeSensitive',
      data: { request: JSON.stringify(request) },
      ...extra,
    };
    expect(expo.scheduleNotificationAsync.mock.calls).toStrictEqual([
      [{ identifier: request.id, content, trigger }],
    ]);

    expo.getAllScheduledNotificationsAsync.mockResolvedValue([
      { content },
      { content: { data: null } },
    ]);
    expect(await notifier.pending()).toEqual([request]);
  });

  test('a notification shows and sounds while the app is open', async () => {
    const [[handler]] = expo.setNotificationHandler.mock.calls;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('buttons, and Android’s channels, exist before permission is asked for', async () => {
    await notifier.requestPermission();
    const options = { opensAppToForeground: true };
    expect(expo.setNotificationCategoryAsync.mock.calls).toEqual([
      [
        'doseReminder',
        [
          { identifier: 'log', buttonTitle: 'Log dose', options },
          { identifier: 'snooze', buttonTitle: 'Snooze 30 min', options },
        ],
      ],
    ]);
    const channels = [
      ['reminders', { name: 'Dose reminders', importance: 6, enableVibrate: true }],
      ['timer', { name: 'Timer', importance: 6, enableVibrate: true }],
    ];
    expect(expo.setNotificationChannelAsync.mock.calls).toEqual(
      system === 'android' ? channels : [],
    );
    const registration =
      system === 'android' ? expo.setNotificationChannelAsync : expo.setNotificationCategoryAsync;
    expect(expo.requestPermissionsAsync).toHaveBeenCalledAfter(registration);
    expect(notifier.keepsWeeklyTriggers).toBe(system === 'ios');
  });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'askable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('%j reads as %s, with what is muted', async (answer, status) => {
    expo.getPermissionsAsync.mockResolvedValue({ ...answer, [system]: { allowsSound: false } });
    expo.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: system === 'ios' });
    expo.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'reminders', importance: 6, sound: 'default' },
      { id: 'timer', importance: 2, sound: 'default' },
    ]);
    expect(await notifier.permission()).toEqual({
      status,
      exactAlarms: system === 'ios',
      muted: system === 'ios' ? ['reminders', 'timer'] : ['timer'],
    });
  });

  test('it subscribes, then reads the launching press, and clears it once handled', async () => {
    const request = { content: { data: { request: JSON.stringify(sundays) } } };
    expo.getLastNotificationResponse.mockReturnValue({
      actionIdentifier: 'log',
      notification: { date: 5, request },
    });
    const listener = vi.fn();
    notifier.onResponse(listener);
    await vi.waitFor(() =>
      expect(expo.clearLastNotificationResponse).toHaveBeenCalledAfter(listener),
    );
    expect(expo.getLastNotificationResponse).toHaveBeenCalledAfter(
      expo.addNotificationResponseReceivedListener,
    );
    expect(listener.mock.calls).toEqual([
      [{ id: sundays.id, subject: sundays.subject, deliveredAt: 5, action: 'log' }],
    ]);
  });
});
