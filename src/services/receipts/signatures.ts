import { ed25519 } from '@noble/curves/ed25519.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import { z } from 'zod'

import type { PublicKey, Receipt } from '@/sdk/generated/client'

const HeaderSchema = z.object({ alg: z.literal('EdDSA'), kid: z.string() })

const ClaimsSchema = z.object({
  iss: z.string(),
  receiptId: z.string(),
  messageId: z.string(),
  kind: z.string(),
  at: z.string(),
  payloadHash: z.string(),
  direction: z.string(),
  organizationId: z.string(),
  organizationName: z.string(),
  displayName: z.string(),
  subject: z.string(),
  bodySha256: z.string(),
  attachments: z.array(z.object({ fileName: z.string(), sha256: z.string() })),
})

export type ReceiptClaims = z.infer<typeof ClaimsSchema>
export type DecodedReceipt = { keyId: string; claims: ReceiptClaims }
export type SignatureResult = 'valid' | 'invalid' | 'unknownKey'

function decodeBase64Url(text: string): Uint8Array {
  const base64 = text.replaceAll('-', '+').replaceAll('_', '/')
  const paddedBase64 = base64.padEnd(Math.ceil(base64.length / 4) * 4, '=')
  return Uint8Array.from(atob(paddedBase64), (character) => character.charCodeAt(0))
}

function decodeJson(segment: string): unknown {
  return JSON.parse(new TextDecoder().decode(decodeBase64Url(segment)))
}

/** Reads the receipt's compact JWS without verifying it. Returns null when it is malformed. */
export function decodeReceipt({ signature }: Receipt): DecodedReceipt | null {
  const [header = '', payload = ''] = signature.split('.')
  try {
    return {
      keyId: HeaderSchema.parse(decodeJson(header)).kid,
      claims: ClaimsSchema.parse(decodeJson(payload)),
    }
  } catch {
    // atob, JSON.parse and zod each throw their own type for malformed input.
    return null
  }
}

export function verifySignature(receipt: Receipt, publicKeys: PublicKey[]): SignatureResult {
  const decoded = decodeReceipt(receipt)
  if (!decoded) return 'invalid'
  const publicKey = publicKeys.find(({ kid }) => kid === decoded.keyId)
  if (!publicKey) return 'unknownKey'

  const separatorIndex = receipt.signature.lastIndexOf('.')
  const signingInput = utf8ToBytes(receipt.signature.slice(0, separatorIndex))
  try {
    const signature = decodeBase64Url(receipt.signature.slice(separatorIndex + 1))
    // JWS follows RFC 8032, which is stricter than the library's default of ZIP 215.
    const options = { zip215: false }
    const isValid = ed25519.verify(signature, signingInput, decodeBase64Url(publicKey.x), options)
    return isValid ? 'valid' : 'invalid'
  } catch {
    // The signature or the key has the wrong encoding or length.
    return 'invalid'
  }
}
