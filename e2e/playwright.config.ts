import { defineConfig } from '@playwright/test';
import { API_URL, APP_PORT, APP_URL, DATABASE_URL, findChromium, SERVER_PORT } from './support/environment';

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

export default defineConfig({
  outputDir: '../test-results',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: REGULAR_PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'tests', testIgnore: 'screenshots/**' },
    { name: 'screenshots-en', testDir: 'screenshots' },
    { name: 'screenshots-es', testDir: 'screenshots', use: { locale: 'es-ES', viewport: SMALL_PHONE } },
  ],
  webServer: [
    {
      command: 'go -C apps/server run ./dev',
      cwd: '..',
      url: `${API_URL}/readyz`,
      env: { DATABASE_URL, HTTP_ADDRESS: `127.0.0.1:${SERVER_PORT}` },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
    {
      command: `npx expo start dev --web --no-dev --port ${APP_PORT}`,
      cwd: '..',
      url: APP_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL, BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  ],
});
