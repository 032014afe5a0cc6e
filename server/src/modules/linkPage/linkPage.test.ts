import { createHash } from 'node:crypto'
import vm from 'node:vm'

import { expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'

function getElementText(html: string, tagName: string) {
  return new RegExp(`<${tagName}[^>]*>(.*)</${tagName}>`, 's').exec(html)[1]
}

/** Runs the page's script for a URL fragment and returns the page's elements by id. */
async function runPageScript(hash: string) {
  const { text: html } = await createClient().get('/link')
  const elements = Object.fromEntries([...html.matchAll(/ id="(.+?)"/g)].map(([, id]) => [id, {}]))
  vm.runInNewContext(getElementText(html, 'script'), {
    window: { location: { hash }, addEventListener: () => {} },
    document: { getElementById: (id: string) => elements[id] },
  })
  return elements
}

test.each([
  ['de-DE,de;q=0.9', 'In der App öffnen'],
  ['fr', 'Open in the app'],
])('follows the Accept-Language %s', async (language, expectedText) => {
  const response = await createClient().get('/link').set('Accept-Language', language)

  expect(response.type).toBe('text/html')
  expect(response.text).toContain(expectedText)
})

test.each(['script', 'style'])('allows only its own %s', async (tagName) => {
  const response = await createClient().get('/link')

  const hash = createHash('sha256').update(getElementText(response.text, tagName)).digest('base64')
  expect(response.headers['content-security-policy']).toContain(`${tagName}-src 'sha256-${hash}';`)
})

test.each(['#K7M4P9XW2HQD', '#k7m4-p9xw-2hqd', '#K7M4%20P9XW%202HQD'])(
  'shows %s in groups of four and links to the app',
  async (hash) => {
    expect(await runPageScript(hash)).toMatchObject({
      'with-code': { hidden: false },
      code: { textContent: 'K7M4 P9XW 2HQD' },
      'open-app': { href: 'siegelpost://link/K7M4P9XW2HQD' },
    })
  },
)

test.each(['', '#K7M4', '#<b>K7M4P9XW</b>'])(
  'says where to find the code for "%s"',
  async (hash) => {
    expect(await runPageScript(hash)).toMatchObject({
      'without-code': { hidden: false },
      code: { textContent: '' },
      'open-app': { href: 'siegelpost://' },
    })
  },
)
