import { parseDocumentLink } from './documentLinks'

test.each([
  ['https://bank.example@other.example/login', 'website', 'other.example'],
  ['mailto:post@example.org?subject=Frage', 'email', 'post@example.org'],
  ['tel:+49221123', 'phone', '+49221123'],
])('shows %s as the %s %s', (url, kind, target) => {
  expect(parseDocumentLink(url)).toMatchObject({ kind, target })
})

test.each(['file:///data/app', 'javascript:run()', 'siegelpost://link/K7M4P9XW', 'Seite 2'])(
  'refuses %s',
  (url) => {
    expect(parseDocumentLink(url)).toBeNull()
  },
)
