import { defineConfig } from '@playwright/test'

import baseConfig from '../playwright.config'
import type { TestOptions } from './support/fixtures'

/** Each project is one variant, and names its directory under screenshots/. */
export default defineConfig<TestOptions>(baseConfig, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  projects: [
    { name: 'light-en' },
    { name: 'dark-de', use: { language: 'de', colorScheme: 'dark' } },
    { name: 'small-de', use: { language: 'de', viewport: { width: 320, height: 568 } } },
    { name: 'large-text-de', use: { language: 'de', fontScale: 2 } },
  ],
})
