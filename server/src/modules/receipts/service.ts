import { randomUUID } from 'node:crypto'

import { asc, eq, sql } from 'drizzle-orm'
import { CompactSign, decodeJwt } from 'jose'

import { decryptText, encryptText } from '../../crypto/encryption.ts'
import type { Keys } from '../../crypto/keys.ts'
import type { Transaction } from '../../db/database.ts'
import { createPlaceholders, prepareQuery } from '../../db/prepareQuery.ts'
import { receipts, signingKeys } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { computePayloadHash } from './payloadHash.ts'
import { ReceiptClaimsSchema, type Jwks, type Receipt, type ReceiptClaims } from './schemas.ts'

type ReceiptFacts = Omit<ReceiptClaims, 'receiptId' | 'payloadHash'>

const receiptsOfMessageQuery = prepareQuery((transaction) =>
  transaction
    .select()
    .from(receipts)
    .where(eq(receipts.messageId, sql.placeholder('messageId')))
    .orderBy(asc(receipts.kind))
    .prepare('receipts_of_message'),
)

const insertReceiptQuery = prepareQuery((transaction) =>
  transaction
    .insert(receipts)
    .values(
      createPlaceholders([
        'id',
        'profileId',
        'organizationId',
        'messageId',
        'kind',
        'at',
        'payloadHash',
        'encryptedSignature',
      ]),
    )
    .prepare('insert_receipt'),
)

export async function signReceipt(keys: Keys, facts: ReceiptFacts): Promise<Receipt> {
  const { messageId, kind, at } = facts
  const id = randomUUID()
  const attachmentHashes = facts.attachments.map((attachment) => attachment.sha256)
  const payloadHash = computePayloadHash(messageId, attachmentHashes, at)

  const claims: ReceiptClaims = { ...facts, receiptId: id, payloadHash }
  const signature = await new CompactSign(Buffer.from(JSON.stringify(claims)))
    .setProtectedHeader({ alg: 'EdDSA', kid: keys.signingKey.keyId })
    .sign(keys.signingKey.privateKey)
  return { id, messageId, kind, at, payloadHash, signature }
}

export async function issueReceipt(
  transaction: Transaction,
  keys: Keys,
  profileId: string,
  facts: ReceiptFacts,
): Promise<Receipt> {
  const receipt = await signReceipt(keys, facts)
  await insertReceiptQuery(transaction).execute({
    ...receipt,
    profileId,
    organizationId: facts.organizationId,
    at: new Date(receipt.at),
    encryptedSignature: encryptText(keys, receipt.id, receipt.signature),
  })
  return receipt
}

/** Returns the `delivered` receipt, then the `read` receipt if there is one. */
export async function selectReceipts(
  transaction: Transaction,
  keys: Keys,
  messageId: string,
): Promise<Receipt[]> {
  const rows = await receiptsOfMessageQuery(transaction).execute({ messageId })
  return rows.map(({ id, kind, at, payloadHash, encryptedSignature }) => ({
    id,
    messageId,
    kind,
    at: at.toISOString(),
    payloadHash,
    signature: decryptText(keys, id, encryptedSignature),
  }))
}

/** Does not verify the signature; use it only for receipts from the database. */
export function decodeReceiptClaims(receipt: Receipt): ReceiptClaims {
  return ReceiptClaimsSchema.parse(decodeJwt(receipt.signature))
}

export async function getJwks({ database }: Dependencies): Promise<Jwks> {
  const rows = await database.queryAsSystem((transaction) =>
    transaction.select().from(signingKeys).orderBy(asc(signingKeys.createdAt)),
  )
  return {
    keys: rows.map((row) => ({
      kty: 'OKP',
      crv: 'Ed25519',
      alg: 'EdDSA',
      use: 'sig',
      kid: row.keyId,
      x: row.publicKey,
    })),
  }
}
