import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

/** The default differs from that of `npm run dev`, so that both can run at once. */
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const IS_CI = Boolean(process.env.CI);

export default defineConfig({
  testDir: 'test/browser',
  forbidOnly: IS_CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    // The script of dev/public/index.html. Metro answers only when it has built the bundle.
    url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true&hot=false`,
    reuseExistingServer: !IS_CI,
    timeout: 600_000,
  },
});
