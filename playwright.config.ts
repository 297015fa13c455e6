import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromium';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 60_000,
  reporter: 'dot',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 10_000,
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run build:preview && sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`,
    port: PORT,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
