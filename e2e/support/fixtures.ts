import { randomBytes } from 'node:crypto'

import { test as baseTest, expect } from '@playwright/test'
import type { TFunction } from 'i18next'

import { i18n, type Language } from '../../src/i18n'
import { createApp, type App } from './app'
import { createBackend, type Backend } from './backend'
import { API_URL } from './http'
import type { Member } from './member'
import type { Organization } from './organization'
import type { SceneContext } from './scene'

export { expect }

export type TestOptions = { language: Language; fontScale: number }

type Fixtures = {
  t: TFunction
  backend: Backend
  app: App
  /** A new onboarded member, signed in on `page`. */
  member: Member
  organization: Organization
  sceneContext: SceneContext
}

const LOCALES = { en: 'en-GB', de: 'de-DE' }
/** Chromium logs this for every 4xx, 5xx or failed request, also when the app handles it. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource'

export const test = baseTest.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  baseURL: process.env.PREVIEW_URL,
  locale: ({ language }, provide) => provide(LOCALES[language]),
  // With its own client address, a test shares no rate limit with the others.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  extraHTTPHeaders: ({}, provide) =>
    provide({ 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` }),

  context: async ({ context }, provide) => {
    await context.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), API_URL)
    // Metro's sockets would reload the page whenever a source file changes.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {})
    const errors: string[] = []
    context.on('weberror', (webError) =>
      errors.push(webError.error().stack || String(webError.error())),
    )
    context.on('console', (message) => {
      const isError =
        message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX)
      if (isError) errors.push(message.text())
    })

    await provide(context)

    expect(errors, 'page errors and console errors').toEqual([])
  },

  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
  backend: ({ language }, provide) => provide(createBackend(language)),
  app: ({ page, backend }, provide) => provide(createApp(page, backend)),
  member: async ({ app }, provide) => provide(await app.signInAsNewMember()),
  organization: async ({ backend }, provide) => provide(await backend.createOrganization()),
  sceneContext: ({ page, app, backend, t, language }, provide) =>
    provide({ page, app, backend, t, language }),
})
