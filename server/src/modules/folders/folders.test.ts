import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import {
  createConnection,
  createInboundMessage,
  createMember,
  type Member,
} from '../../../test/factories.ts'

function postFolder(member: Member, { id = randomUUID(), name = 'Steuer' } = {}) {
  return member.client.post('/folders').send({ id, name })
}

describe('POST /folders', () => {
  test('adds the folder to the list with its name trimmed', async () => {
    const member = await createMember()

    await postFolder(member, { name: '  Steuer 2026 ' })

    const response = await member.client.get('/folders')
    expect(response.body.folders).toMatchObject([{ name: 'Steuer 2026' }])
  })

  test('keeps a later rename when the creation is repeated', async () => {
    const member = await createMember()
    const { body: folder } = await postFolder(member)
    await member.client.patch(`/folders/${folder.id}`).send({ name: 'Gehalt' })

    const response = await postFolder(member, { id: folder.id })

    expect(response.body).toEqual({ ...folder, name: 'Gehalt' })
  })

  test.each([
    ['only spaces', '   '],
    ['41 characters', 'a'.repeat(41)],
    ['a NUL character', 'a\0b'],
  ])('returns a field error for a name of %s', async (_description, name) => {
    const response = await postFolder(await createMember(), { name })

    expect(response.status).toBe(400)
    expect(response.body).toMatchObject({ code: 'validation_failed', issues: [{ path: 'name' }] })
  })
})

describe('PATCH /folders/:id', () => {
  test("returns 404 for another member's folder", async () => {
    const { body: folder } = await postFolder(await createMember())
    const otherMember = await createMember()

    const response = await otherMember.client.patch(`/folders/${folder.id}`).send({ name: 'Neu' })

    expect(response.status).toBe(404)
  })
})

describe('DELETE /folders/:id', () => {
  test("reports the folder's messages as changed and without a folder", async () => {
    const parties = await createConnection()
    const { client } = parties.member
    const message = await createInboundMessage(parties)
    const { body: folder } = await postFolder(parties.member)
    await client.patch(`/messages/${message.id}`).send({ folderId: folder.id }).expect(204)
    const { body: earlierPage } = await client.get('/messages')

    await client.delete(`/folders/${folder.id}`)

    const response = await client.get('/messages').query({ since: earlierPage.cursor })
    expect(response.body.messages).toMatchObject([{ id: message.id, folderId: null }])
  })
})
