import { defineConfig } from '@playwright/test'
import which from 'which'

const port = Number(process.env.SIMULATOR_PORT ?? 8391)

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // A test spends most of its time waiting for simulated time, not using a core.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run serve --workspace dev -- --port ${port}`,
    cwd: __dirname,
    port,
    // Setting SIMULATOR_PORT to the port of `npm run dev` tests that server instead of the export.
    reuseExistingServer: process.env.SIMULATOR_PORT !== undefined,
  },
})
