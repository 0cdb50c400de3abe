import { defineConfig } from '@playwright/test';
import which from 'which';

const { CHROMIUM_PATH, JOURNEY_PORT = '8083', PREVIEW_URL } = process.env;
const baseURL = PREVIEW_URL ?? `http://localhost:${JOURNEY_PORT}`;

export default defineConfig({
  globalSetup: '../support/server/start-host.ts',
  outputDir: '../../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    colorScheme: 'dark',
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'journeys', testMatch: '*.journey.ts' },
    { name: 'screenshots', testMatch: '*.shots.ts', use: { deviceScaleFactor: 2 } },
  ],
  // With PREVIEW_URL, the tests use a preview that is already running and skip this build.
  webServer: PREVIEW_URL
    ? undefined
    : {
        // Left to itself, Metro uses one of two cores.
        command: `expo export --platform web --no-minify --max-workers 2 && expo serve --port ${JOURNEY_PORT}`,
        cwd: '../../dev/preview',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        url: baseURL,
        timeout: 600_000,
      },
});
