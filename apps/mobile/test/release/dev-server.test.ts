import { chromium } from '@playwright/test';
import { spawn } from 'node:child_process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { launchOptions } from '../support/chromium';
import { drivePreview } from '../support/drive-preview';

const PORT = 18081;

test('npm run dev serves an app that logs a dose and survives a reload', async () => {
  const server = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', String(PORT)], {
    env: { ...process.env, BROWSER: 'none', NODE_ENV: 'development' },
    detached: true,
    stdio: 'ignore',
  });
  onTestFinished(() => void process.kill(-server.pid));
  const browser = await chromium.launch(launchOptions());
  onTestFinished(() => browser.close());

  const url = `http://localhost:${PORT}`;
  await vi.waitFor(() => fetch(url), { timeout: 120_000, interval: 1000 });
  const app = drivePreview(await browser.newPage(), url);
  app.page.setDefaultTimeout(300_000);
  const errors = [];
  app.page.on('pageerror', (error) => errors.push(error));
  app.page.on(
    'console',
    (message) => ['warning', 'error'].includes(message.type()) && errors.push(message.text()),
  );

  await app.open();
  for (const button of ['I understand', 'Continue', 'Allow notifications', 'Log dose'])
    await app.tap(button);
  await app.text(/^Logged at/).waitFor();
  await app.open();
  await app.tap('Start 1-minute timer');
  await app.page.locator('circle').first().waitFor();
  expect(errors).toEqual([]);
});
