import { defineConfig } from '@playwright/test'

import { getChromiumLaunchOptions } from './dev/chromium'

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: getChromiumLaunchOptions(),
  },
})
