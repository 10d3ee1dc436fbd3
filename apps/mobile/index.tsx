import { registerRootComponent } from 'expo';
import { App } from './src/App';
import type { Device } from './src/platform/device';
import { expoDevice } from './src/platform/expo-device';
import { expoExportFiles } from './src/platform/expo-export-files';
import { createExpoNotifier } from './src/platform/expo-notifier';

const device: Device = {
  ...expoDevice,
  notifier: createExpoNotifier(),
  exportFiles: expoExportFiles,
};

registerRootComponent(() => <App device={device} />);
