import { test as base, expect } from '@playwright/test';
import { drivePreview } from '../support/drive-preview';

export { expect };

export const test = base.extend({
  /** A Wednesday, an hour before the default reminder. */
  startAt: ['2027-01-20T07:00+09:00', { option: true }],

  /** Every test fails on a log line, an uncaught error or a request beyond the app's own files. */
  noise: async ({ context }, provide) => {
    const noise = [];
    context.on('console', (message) => noise.push(message.text()));
    context.on('weberror', (error) => noise.push(error.error().stack));
    context.on('request', (request) => {
      const ownFile =
        new URL(request.url()).origin === process.env.PREVIEW_URL && request.method() === 'GET';
      if (!ownFile && !request.url().startsWith('data:')) noise.push(`requested ${request.url()}`);
    });
    await provide(noise);
    expect(noise).toEqual([]);
  },

  freshApp: async ({ page, startAt, noise: _watched }, provide) => {
    page.on('dialog', (leavingUnsaved) => leavingUnsaved.accept());
    await page.clock.install({ time: new Date(startAt) });
    const app = drivePreview(page, process.env.PREVIEW_URL);
    await app.open();
    await provide(app);
  },

  app: async ({ freshApp }, provide) => {
    await freshApp.phone.onboard();
    await freshApp.control('Log dose').waitFor();
    await provide(freshApp);
  },
});

export const januaryDays = (first, last) =>
  Array.from(
    { length: last - first + 1 },
    (_, index) => `2027-01-${String(first + index).padStart(2, '0')}`,
  );
