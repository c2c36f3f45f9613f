import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/build-bundle.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 300_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'npm run dev:reset && npm run dev',
      cwd: 'server',
      env: { HOST: '127.0.0.1', PORT: API_PORT, DATABASE_URL, PREVIEW_URL },
      url: `${API_URL}/dev/ready`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npx expo start dev --dev-client --offline --no-dev --port ${PREVIEW_PORT}`,
      env: { EXPO_NO_TELEMETRY: '1' },
      url: `${PREVIEW_URL}/status`,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
