import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { getChromiumLaunchOptions } from './dev/chromium'

export default defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/globalSetup.ts'),
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
})
