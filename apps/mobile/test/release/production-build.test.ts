import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

const APP = path.join(__dirname, '../..');
const SIZE_LIMIT = 7_400_000;

const expo = (command) =>
  execSync(`npx expo ${command}`, {
    cwd: APP,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production' },
  });

test.each(['android', 'ios'])(
  'the %s export is small, and holds nothing from dev/ or test/',
  (platform) => {
    const output = `../../dist/${platform}`;
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
    expo(`export --platform ${platform} --source-maps --output-dir ${output} ${bytecode}`);
    const files = readdirSync(path.join(APP, output), { recursive: true })
      .map((name) => path.join(APP, output, name))
      .filter((file) => statSync(file).isFile());

    const sources = files
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
    const own = sources.filter((source) => !source.includes('node_modules'));
    expect(own).toContain('/apps/mobile/src/platform/expo-notifier.ts');
    expect(own.filter((source) => /\/(dev|test)\/|\.test\./.test(source))).toEqual([]);

    const size = files
      .filter((file) => !file.endsWith('.map'))
      .reduce((sum, file) => sum + statSync(file).size, 0);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
    expect(size).toBeLessThan(SIZE_LIMIT);
  },
);

test('the app asks for the permissions and entitlements that it needs, and no more', () => {
  const { android, ios } = JSON.parse(expo('config --type introspect --json'))._internal.modResults;
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const requested = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(requested.sort()).toEqual(
    ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
  ).toEqual([]);
});
