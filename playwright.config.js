const { defineConfig } = require('@playwright/test');

const { findChromium, findHeadlessShell } = require('./scripts/browser');

// The headless shell refuses notifications, so these need the whole browser.
const WITH_NOTIFICATIONS = ['on-call.spec.ts', 'screens.spec.ts', 'updates.spec.ts'];

const FAKE_MICROPHONE = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];
/** Apart from the walks, no page lives long enough to repay the optimising of its code. */
const UNOPTIMISED = '--js-flags=--no-maglev --no-turbofan --single-threaded-gc';

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  // Longer than the app's own request timeout, which some tests wait out.
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 360, height: 720 },
    hasTouch: true,
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'chromium',
      testMatch: WITH_NOTIFICATIONS,
      use: { launchOptions: { executablePath: findChromium(), args: FAKE_MICROPHONE } },
    },
    {
      name: 'shell',
      testIgnore: WITH_NOTIFICATIONS,
      use: {
        launchOptions: {
          executablePath: findHeadlessShell() ?? findChromium(),
          args: [...FAKE_MICROPHONE, UNOPTIMISED],
        },
      },
    },
  ],
});
