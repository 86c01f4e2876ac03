import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

const SITE_PORT = Number(process.env.PORT ?? 5181);
const FEED_PORT = SITE_PORT + 1;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${SITE_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: [
    { command: `tsx e2e/support/serveFeed.ts ${FEED_PORT}`, port: FEED_PORT },
    {
      command: `tsx scripts/site.ts serve ${SITE_PORT}`,
      port: SITE_PORT,
      env: { RATES_URL: `http://127.0.0.1:${FEED_PORT}/feed.xml` },
    },
  ],
});
