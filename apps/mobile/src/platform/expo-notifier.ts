import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { strings } from '../i18n';
import {
  DOSE_CATEGORY,
  fromExpoNotification,
  fromExpoRequest,
  toExpoRequest,
} from './expo-notification-format';
import type { Channel, Notifier } from './notifier';

const CHANNELS: Channel[] = ['reminders', 'timer'];
const BUTTONS = ['log', 'snooze'] as const;

async function registerWithSystem(): Promise<void> {
  const buttons = BUTTONS.map((identifier) => ({
    identifier,
    buttonTitle: strings.notifications.buttons[identifier],
    // Without this a killed app never hears the press.
    options: { opensAppToForeground: true },
  }));
  await Promise.all([
    Notifications.setNotificationCategoryAsync(DOSE_CATEGORY, buttons),
    ...(Platform.OS === 'android' ? CHANNELS : []).map((channel) =>
      Notifications.setNotificationChannelAsync(channel, {
        name: strings.notifications.channels[channel],
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      }),
    ),
  ]);
}

async function mutedChannels({
  ios,
}: Notifications.NotificationPermissionsStatus): Promise<Channel[]> {
  if (ios) return ios.allowsSound === false ? CHANNELS : [];
  const silent = (await Notifications.getNotificationChannelsAsync()).filter(
    ({ importance, sound }) =>
      importance < Notifications.AndroidImportance.DEFAULT || sound === null,
  );
  return CHANNELS.filter((channel) => silent.some(({ id }) => id === channel));
}

export function createExpoNotifier(): Notifier {
  // The timer must ring while the app is open too.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let registration: Promise<void> | undefined;
  /** Android shows its permission prompt only once a channel exists. */
  const registered = (): Promise<void> =>
    (registration ??= registerWithSystem().catch((error: unknown) => {
      registration = undefined;
      throw error;
    }));

  return {
    keepsWeeklyTriggers: Platform.OS === 'ios',

    async schedule(request) {
      await registered();
      await Notifications.scheduleNotificationAsync(toExpoRequest(request));
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => fromExpoRequest(request) ?? []);
    },

    async permission() {
      const [answer, exactAlarms] = await Promise.all([
        Notifications.getPermissionsAsync(),
        Notifications.getExactAlarmPermissionsAsync(),
      ]);
      const refusal = answer.canAskAgain ? 'askable' : 'blocked';
      return {
        status: answer.granted ? 'granted' : refusal,
        exactAlarms: exactAlarms.granted,
        muted: await mutedChannels(answer),
      };
    },
    async requestPermission() {
      await registered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    openSettings: () => openSettings(),

    async tray() {
      const presented = await Notifications.getPresentedNotificationsAsync();
      return presented.flatMap((notification) => fromExpoNotification(notification) ?? []);
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    onResponse(listener) {
      const report = async ({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): Promise<void> => {
        const delivered = fromExpoNotification(notification);
        const action = BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
        if (delivered) await listener({ ...delivered, action });
        Notifications.clearLastNotificationResponse();
      };
      Notifications.addNotificationResponseReceivedListener(report);
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) void report(launchedBy);
    },
  };
}
