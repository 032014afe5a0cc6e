import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'

import { beforeAll, expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { dependencies } from '../../../test/server.ts'

beforeAll(async () => {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'siegelpost-legal-'))
  await fs.writeFile(path.join(directory, 'privacy.de.md'), '# Datenschutzerklärung')
  await fs.writeFile(path.join(directory, 'privacy.en.md'), '# Privacy notice')
  dependencies.settings.legalDocumentsDirectory = directory
  return () => fs.rm(directory, { recursive: true })
})

test.each([
  ['de-AT', 'de', '# Datenschutzerklärung'],
  ['en-GB,de;q=0.5', 'en', '# Privacy notice'],
  ['fr', 'en', '# Privacy notice'],
])('answers the Accept-Language %s in %s', async (language, locale, markdown) => {
  const response = await createClient().get('/legal/privacy').set('Accept-Language', language)

  expect(response.body).toEqual({ locale, markdown })
})

test.each(['cookies', '.%2Fprivacy'])('refuses the document name %s', async (document) => {
  const response = await createClient().get(`/legal/${document}`)

  expect(response.body).toMatchObject({ code: 'validation_failed', issues: [{ path: 'document' }] })
})
