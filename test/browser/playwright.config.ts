import {defineConfig} from '@playwright/test';
import {chromiumOptions} from '@saakh/dev/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  // Far from India, so that a date which followed the device's time zone would show.
  use: {launchOptions: chromiumOptions(), locale: 'en-IN', timezoneId: 'America/Los_Angeles', actionTimeout: 15_000, screenshot: 'only-on-failure'},
  projects: [
    // What is the same at every width runs at one.
    {name: 'phone', testIgnore: 'threeMonths.spec.ts', use: {viewport: {width: 390, height: 844}}},
    {name: 'desktop', testIgnore: ['troubles.spec.ts', 'typing.spec.ts'], use: {viewport: {width: 1440, height: 900}}},
    {name: 'build', testMatch: 'build.ts'},
  ],
});
