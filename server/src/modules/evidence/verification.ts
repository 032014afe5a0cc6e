import { isDeepStrictEqual } from 'node:util'

import { compactVerify, createLocalJWKSet, type JSONWebKeySet } from 'jose'
import { z } from 'zod'

import { computeSha256 } from '../../crypto/hashes.ts'
import { computePayloadHash } from '../receipts/payloadHash.ts'
import {
  ReceiptClaimsSchema,
  ReceiptSchema,
  type Receipt,
  type ReceiptClaims,
} from '../receipts/schemas.ts'
import { ATTACHMENT_DIRECTORY, BODY_PATH, MANIFEST_PATH, RECEIPTS_PATH } from './layout.ts'
import { MANIFEST_TYPE, parseManifest } from './manifest.ts'

type Files = Map<string, Buffer>

const ReceiptsSchema = z.tuple([ReceiptSchema, ReceiptSchema.optional()])

/** The claims that both receipts of a message share. */
const MessageClaimsSchema = ReceiptClaimsSchema.omit({
  receiptId: true,
  kind: true,
  at: true,
  payloadHash: true,
})

type SignedFacts = z.infer<typeof MessageClaimsSchema> & {
  deliveredAt: string
  readAt: string | null
}

function getFile(files: Files, path: string): Buffer {
  const content = files.get(path)
  if (!content) throw new Error(`${path}: missing`)
  return content
}

function hashFile(files: Files, path: string): string {
  return computeSha256(getFile(files, path)).toString('hex')
}

async function verifySignature(
  name: string,
  jws: string,
  jwks: JSONWebKeySet,
): Promise<{ payload: string; type?: string }> {
  try {
    const result = await compactVerify(jws, createLocalJWKSet(jwks), { algorithms: ['EdDSA'] })
    return { payload: Buffer.from(result.payload).toString(), type: result.protectedHeader.typ }
  } catch (cause) {
    throw new Error(`${name}: the signature is not valid under the given keys`, { cause })
  }
}

async function verifyManifest(files: Files, jwks: JSONWebKeySet): Promise<void> {
  const jws = getFile(files, MANIFEST_PATH).toString()
  const { payload, type } = await verifySignature(MANIFEST_PATH, jws, jwks)
  if (type !== MANIFEST_TYPE) {
    throw new Error(`${MANIFEST_PATH}: typ is ${type}, expected ${MANIFEST_TYPE}`)
  }

  const differences: string[] = []
  const unlistedPaths = new Set(files.keys())
  unlistedPaths.delete(MANIFEST_PATH)
  for (const { path, sha256 } of parseManifest(payload)) {
    unlistedPaths.delete(path)
    const actualSha256 = files.has(path) && hashFile(files, path)
    if (!actualSha256) {
      differences.push(`${path}: missing`)
    } else if (actualSha256 !== sha256) {
      differences.push(`${path}: SHA-256 is ${actualSha256}, expected ${sha256}`)
    }
  }
  for (const path of unlistedPaths) {
    // Quoted, because an unsigned name can contain terminal control characters.
    differences.push(`${JSON.stringify(path)}: not listed in the manifest`)
  }
  if (differences.length > 0) throw new Error(differences.join('; '))
}

async function verifyReceipt(
  files: Files,
  jwks: JSONWebKeySet,
  receipt: Receipt,
): Promise<ReceiptClaims> {
  const name = `${receipt.kind} receipt`
  const { payload } = await verifySignature(name, receipt.signature, jwks)
  const claims = ReceiptClaimsSchema.parse(JSON.parse(payload))

  function assertEqual(field: string, actual: string | string[], signed: string | string[]): void {
    if (isDeepStrictEqual(actual, signed)) return
    throw new Error(`${name}: ${field} is ${String(actual)}, expected ${String(signed)}`)
  }

  const attachmentHashes = [...files.keys()]
    .filter((path) => path.startsWith(`${ATTACHMENT_DIRECTORY}/`))
    .map((path) => hashFile(files, path))
  const signedHashes = claims.attachments.map(({ sha256 }) => sha256)
  const payloadHash = computePayloadHash(receipt.messageId, attachmentHashes, receipt.at)

  assertEqual('id', receipt.id, claims.receiptId)
  for (const field of ['messageId', 'kind', 'at', 'payloadHash'] as const) {
    assertEqual(field, receipt[field], claims[field])
  }
  assertEqual(`SHA-256 of ${BODY_PATH}`, hashFile(files, BODY_PATH), claims.bodySha256)
  assertEqual('SHA-256 of the attachments', attachmentHashes.toSorted(), signedHashes.toSorted())
  assertEqual('recomputed payloadHash', payloadHash, claims.payloadHash)
  return claims
}

/**
 * Checks the files of an evidence ZIP against `jwks`, never against the keys in the ZIP. Rejects
 * with an error that names what differs.
 */
export async function verifyEvidence(files: Files, jwks: JSONWebKeySet): Promise<SignedFacts> {
  await verifyManifest(files, jwks)

  const receiptsJson: unknown = JSON.parse(getFile(files, RECEIPTS_PATH).toString())
  const [deliveryReceipt, readReceipt] = ReceiptsSchema.parse(receiptsJson)
  const delivered = await verifyReceipt(files, jwks, deliveryReceipt)
  const read = readReceipt && (await verifyReceipt(files, jwks, readReceipt))

  if (delivered.kind !== 'delivered') throw new Error(`${RECEIPTS_PATH}: no delivered receipt`)
  if (read && (read.kind !== 'read' || read.messageId !== delivered.messageId)) {
    throw new Error(`${RECEIPTS_PATH}: expected the read receipt of message ${delivered.messageId}`)
  }
  return {
    ...MessageClaimsSchema.parse(delivered),
    deliveredAt: delivered.at,
    readAt: read?.at ?? null,
  }
}
