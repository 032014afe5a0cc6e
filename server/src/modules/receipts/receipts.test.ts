import { createHash } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { createLocalJWKSet, jwtVerify } from 'jose'
import { expect, test } from 'vitest'

import { createClient } from '../../../test/client.ts'
import { queryAsSystem } from '../../../test/database.ts'
import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createPdfBytes,
} from '../../../test/factories.ts'
import { dependencies } from '../../../test/server.ts'
import { deriveKeys, generateSecrets } from '../../crypto/keys.ts'
import { registerKeys } from '../../crypto/registerKeys.ts'
import { markMessageRead } from '../messages/service.ts'
import { computePayloadHash } from './payloadHash.ts'

function computeHexSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest('hex')
}

async function verifyReceipt({ signature }: { signature: string }) {
  const { body: jwks } = await createClient().get('/.well-known/jwks.json')
  return jwtVerify(signature, createLocalJWKSet(jwks), { algorithms: ['EdDSA'] })
}

test('computes the payload hash of the published test vector', () => {
  const payloadHash = computePayloadHash(
    '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d',
    ['b'.repeat(64), 'a'.repeat(64)],
    '2027-01-08T07:12:00.000Z',
  )

  expect(payloadHash).toBe('701146c2d0e426478936ae70e68000586bc5dcf56c85934f1d4dc91b55899a9c')
})

test('signs parties, text and attachments under a key of the JWKS', async () => {
  const parties = await createConnection()
  const bytes = createPdfBytes()
  const attachments = [await createAttachment(parties.organization, { bytes })]
  const message = await createInboundMessage(parties, {
    subject: 'Größe 📬',
    body: 'Привет',
    attachments,
  })

  const { payload } = await verifyReceipt(message.receipts[0])

  expect(payload).toEqual({
    iss: 'https://siegelpost.example',
    receiptId: message.receipts[0].id,
    kind: 'delivered',
    at: message.deliveredAt,
    messageId: message.id,
    direction: 'inbound',
    organizationId: parties.organization.organizationId,
    organizationName: 'Havelwerk GmbH',
    memberReference: parties.memberReference,
    displayName: 'Erika Mustermann',
    subject: 'Größe 📬',
    bodySha256: computeHexSha256('Привет'),
    attachments: [{ fileName: 'Brief.pdf', sha256: computeHexSha256(bytes) }],
    payloadHash: computeHexSha256(message.id + computeHexSha256(bytes) + message.deliveredAt),
  })
})

test('gives the read receipt its own id, time and payload hash', async () => {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties)

  const { body: message } = await parties.member.client.post(`/messages/${id}/read`)

  const receipt = message.receipts[1]
  const expectedFields = {
    kind: 'read',
    at: message.readAt,
    payloadHash: computeHexSha256(id + message.readAt),
  }
  expect(receipt).toMatchObject(expectedFields)
  expect((await verifyReceipt(receipt)).payload).toMatchObject({
    ...expectedFields,
    receiptId: receipt.id,
  })
})

test('signs the read receipt with the names at delivery', async () => {
  const parties = await createConnection()
  const { member, organization } = parties
  const { id } = await createInboundMessage(parties)
  const profile = { contactEmail: member.email, locale: 'de', pushEnabled: false }
  await member.client
    .put('/profile')
    .send({ ...profile, displayName: 'Erika Şahin' })
    .expect(200)
  await queryAsSystem(
    sql`update organizations set name = 'Spreewerk AG' where id = ${organization.organizationId}`,
  )

  const { body: message } = await member.client.post(`/messages/${id}/read`)

  const { payload } = await verifyReceipt(message.receipts[1])
  expect(payload).toMatchObject({
    displayName: 'Erika Mustermann',
    organizationName: 'Havelwerk GmbH',
  })
})

test('keeps receipts of both keys verifiable after a key change', async () => {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties)
  const { signingKey } = await deriveKeys(generateSecrets())
  const restartedInstance = { ...dependencies, keys: { ...dependencies.keys, signingKey } }
  await registerKeys(restartedInstance)

  const { receipts } = await markMessageRead(restartedInstance, parties.member, id)

  const [delivered, read] = await Promise.all(receipts.map(verifyReceipt))
  expect(read.protectedHeader.kid).not.toBe(delivered.protectedHeader.kid)
})

test('publishes no private key material', async () => {
  const response = await createClient().get('/.well-known/jwks.json')

  expect(Object.keys(response.body.keys[0])).toEqual(['kty', 'crv', 'alg', 'use', 'kid', 'x'])
})
