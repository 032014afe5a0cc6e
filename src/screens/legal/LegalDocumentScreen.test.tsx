import { screen, userEvent } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'

import { renderScreen } from '../../../dev/testing/renderScreen'
import { startSignedIn } from '../../../dev/testing/session'

async function renderDocument(markdown: string) {
  const { server, platform } = await startSignedIn()
  server.addHandlers(http.get('*/legal/terms', () => HttpResponse.json({ locale: 'en', markdown })))
  await renderScreen('LegalDocument', { document: 'terms' })
  return platform
}

test('exposes section titles as headings', async () => {
  await renderDocument('# Terms\n\n## Scope\n\nText')

  expect(await screen.findByRole('heading', { name: 'Scope' })).toBeVisible()
})

test('shows HTML as text', async () => {
  await renderDocument('Use <b>bold</b> <script>run()</script>')

  expect(await screen.findByText('Use <b>bold</b> <script>run()</script>')).toBeVisible()
})

test("shows an image's description and loads nothing", async () => {
  await renderDocument('![Seal](https://images.example/seal.png)')
  await screen.findByText('Seal')

  expect(screen.root.findAll((node) => node.props.source?.uri)).toEqual([])
})

test.each([
  ['https://siegelpost.example', ['https://siegelpost.example']],
  ['siegelpost://link/K7M4P9XW2HQD', []],
])('a tap on a link to %s opens %j', async (url, expectedUrls) => {
  const platform = await renderDocument(`See [details](${url}) here`)

  await userEvent.press(await screen.findByText('details'))

  expect(platform.controls.listOpenedUrls()).toEqual(expectedUrls)
})
