import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform, View } from 'react-native';
import { App } from '../src/App';
import type { Device } from '../src/platform/device';
import { expoDevice } from '../src/platform/expo-device';
import { expoExportFiles } from '../src/platform/expo-export-files';
import { createExpoNotifier } from '../src/platform/expo-notifier';
import { browserDownloads } from './browser-downloads';
import { startBrowserPhone } from './browser-phone';
import { DevPanel } from './DevPanel';
import { NotificationBanners } from './NotificationBanners';
import { standInAdSlot } from './stand-in-ad-slot';
import { standInBilling } from './stand-in-billing';
import { onReturnToApp, openFillableDatabase } from './system-events';
import { exposeWindowPhone } from './window-phone';

const browserPhone = Platform.OS === 'web' ? startBrowserPhone() : null;
if (browserPhone) exposeWindowPhone(browserPhone);

const device: Device = {
  ...expoDevice,
  openDatabase: openFillableDatabase,
  onForeground: onReturnToApp,
  notifier: browserPhone?.notifier ?? createExpoNotifier(),
  exportFiles: browserPhone ? browserDownloads : expoExportFiles,
  billing: standInBilling,
  adSlot: standInAdSlot,
};

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    {browserPhone && <NotificationBanners browserPhone={browserPhone} />}
    <App device={device} />
    <DevPanel browserPhone={browserPhone} />
  </View>
));
