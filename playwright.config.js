const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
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
    launchOptions: { executablePath: findChromium() },
  },
});
