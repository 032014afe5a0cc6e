import { randomInt } from 'node:crypto'

import { computeHmac } from '../../crypto/hashes.ts'
import type { Keys } from '../../crypto/keys.ts'

/** Omits 0, O, 1, I and L, which are confused in print. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const CODE_LENGTH = 12

export function generateInvitationCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('')
}

/** Accepts any case, spaces, dashes and the whole invitation URL. */
export function normalizeInvitationCode(input: string): string {
  const code = input.slice(input.lastIndexOf('#') + 1)
  return code.replace(/[\s\p{Dash_Punctuation}]/gu, '').toUpperCase()
}

export function hashInvitationCode(keys: Keys, input: string): Buffer {
  return computeHmac(keys, 'invitationCode', normalizeInvitationCode(input))
}

/** The code is the URL's fragment, which browsers do not send to the server. */
export function getInvitationUrl(publicUrl: string, code: string): string {
  return `${publicUrl}/link#${code}`
}
