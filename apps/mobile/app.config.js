const path = require('node:path');
const { version } = require('./package.json');

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // The dev entry is a project of its own, and shares this file.
  const asset = (name) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return {
    name: 'Holdwell',
    slug: 'holdwell',
    scheme: 'holdwell',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: '#FDFBF9',
    icon: asset('icon.png'),
    ios: {
      bundleIdentifier: 'app.holdwell',
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: 'app.holdwell',
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        monochromeImage: asset('adaptive-icon.png'),
        backgroundColor: '#3D6B5C',
      },
      permissions: [
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ],
      blockedPermissions: [
        'android.permission.INTERNET',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    web: { output: 'single', favicon: asset('mark.png') },
    plugins: [
      // One bundle on every platform, so that the preview starts the way a phone does.
      ['expo-router', { sitemap: false, asyncRoutes: false }],
      [
        'expo-notifications',
        {
          icon: asset('notification-icon.png'),
          color: '#3D6B5C',
          enableRemoteNotifications: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: asset('mark.png'), imageWidth: 112, backgroundColor: '#FDFBF9' },
      ],
    ],
    experiments: { typedRoutes: true },
  };
};
