import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { createMember, type Member } from '../../../test/factories.ts'
import { dependencies } from '../../../test/server.ts'
import { listFeedback } from './service.ts'

function postFeedback(member: Member, overrides = {}) {
  const fields = { category: 'idea', text: 'Bitte mehr Farben', appVersion: '1.0.0' }
  return member.client.post('/feedback').send({ id: randomUUID(), ...fields, ...overrides })
}

async function listFeedbackOf(member: Member) {
  const entries = await listFeedback(dependencies)
  return entries.filter((entry) => entry.contactEmail === member.email)
}

test('lists the trimmed text with the address to answer', async () => {
  const member = await createMember()

  await postFeedback(member, { text: ' Größere\nSchrift 🙂 ' }).expect(204)

  expect(await listFeedbackOf(member)).toMatchObject([
    { category: 'idea', text: 'Größere\nSchrift 🙂', appVersion: '1.0.0', locale: 'en' },
  ])
})

test('stores a repeated id once', async () => {
  const member = await createMember()
  const id = randomUUID()
  await postFeedback(member, { id })

  await postFeedback(member, { id }).expect(204)

  expect(await listFeedbackOf(member)).toHaveLength(1)
})

test('stores an id that another member has used', async () => {
  const member = await createMember()
  const id = randomUUID()
  await postFeedback(await createMember(), { id })

  await postFeedback(member, { id })

  expect(await listFeedbackOf(member)).toHaveLength(1)
})

test.each([10, 2_000])('accepts a text of %i characters', async (length) => {
  const response = await postFeedback(await createMember(), { text: ` ${'a'.repeat(length)} ` })

  expect(response.status).toBe(204)
})

test.each([
  ['9 characters between spaces', 'text', '  123456789  '],
  ['2,001 characters', 'text', 'a'.repeat(2_001)],
  ['a NUL character', 'text', 'Bitte mehr\0Farben'],
  ['an unknown category', 'category', 'praise'],
])('returns a field error for %s', async (_description, path, value) => {
  const response = await postFeedback(await createMember(), { [path]: value })

  expect(response.body).toMatchObject({ code: 'validation_failed', issues: [{ path }] })
})
