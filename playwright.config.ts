import {defineConfig} from '@playwright/test';
import {getLocalUrl} from './dev/stack/config';
import {findChromium} from './e2e/support/chromium';
import {e2eConfig} from './e2e/support/config';

const SCREEN_STATES = '*.screens.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  globalSetup: './e2e/support/globalSetup.ts',
  webServer: {
    command: 'npx tsx e2e/support/startStack.ts',
    url: `${getLocalUrl(e2eConfig.apiPort)}/healthz`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
  use: {
    baseURL: getLocalUrl(e2eConfig.previewPort),
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {name: 'accessibility', testMatch: SCREEN_STATES},
    {name: 'screenshots-en', testMatch: SCREEN_STATES},
    {name: 'screenshots-de', testMatch: SCREEN_STATES, use: {locale: 'de-DE'}},
  ],
});
