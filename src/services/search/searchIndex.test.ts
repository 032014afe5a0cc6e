import { createAttachment, createConnection, createMessage } from '../../../dev/testing/factories'
import { extendSearchIndex, searchMessages } from './searchIndex'

const connection = createConnection({ name: 'Nordlicht Versicherung' })

function isFound(query: string, fields: Parameters<typeof createMessage>[1]) {
  const messages = [createMessage(connection, { subject: '', body: '', ...fields })]
  const index = extendSearchIndex(new Map(), messages)
  return searchMessages(messages, query, index, [connection]).length === 1
}

test.each([
  ['ärzte', 'Ärzte'],
  ['aerzte', 'Ärzte'],
  ['arzte', 'Ärzte'],
  ['ÄRZTE', 'Ärzte'],
  ['ärzte', 'Aerzte'],
  ['arzte', 'Aerzte'],
  ['a\u0308rzte', 'Ärzte'],
  ['ärzte', 'A\u0308rzte'],
  ['strasse', 'Straße'],
  ['straße', 'STRASSE'],
  ['steuererklaerung', 'Steuererklärung'],
  ['erlaubnis', 'Bauerlaubnis'],
  ['sahin lukasz groesse', 'Şahin Łukasz Größe'],
  ['ДОГОВОР', 'договор'],
  ['tom’s', "Tom's"],
  ['<b> 100% a_b (1', 'x <b> 100% a_b (1)'],
])('finds "%s" in "%s"', (query, subject) => {
  expect(isFound(query, { subject })).toBe(true)
})

test.each(['%', '_', '.*', '['])('treats "%s" as text, not as a pattern', (query) => {
  expect(isFound(query, { subject: 'Rechnung' })).toBe(false)
})

test('finds words spread over subject, organization, body and file name in any order', () => {
  const attachments = [createAttachment(undefined, { fileName: 'Formular.pdf' })]

  expect(
    isFound(' formular märz  nordlicht beitrag', {
      subject: 'Beitrag',
      body: 'ab\nMärz',
      attachments,
    }),
  ).toBe(true)
})

test('requires every word', () => {
  expect(isFound('beitrag strom', { subject: 'Beitrag' })).toBe(false)
})

test.each(['gebuehrenaenderung', 'gebuhrenanderung', 'gebührenaenderung', 'steuerstrasse'])(
  'keeps the result at every keystroke of "%s"',
  (query) => {
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1))

    const missedPrefixes = prefixes.filter(
      (prefix) => !isFound(prefix, { subject: 'Gebührenänderung Steuerstraße' }),
    )

    expect(missedPrefixes).toEqual([])
  },
)

describe('indexing long messages', () => {
  const messages = Array.from({ length: 5 }, () =>
    createMessage(connection, { body: 'x'.repeat(20_000) }),
  )

  test('starts with the first ones', () => {
    const index = extendSearchIndex(new Map(), messages)

    expect([...index.keys()]).toEqual([messages[0].id, messages[1].id])
  })

  test('continues with the others', () => {
    const index = extendSearchIndex(extendSearchIndex(new Map(), messages), messages)

    expect(index.size).toBe(5)
  })
})
