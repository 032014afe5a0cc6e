import { CompactSign } from 'jose'

import type { Keys } from '../../crypto/keys.ts'

/** The JWS `typ`, which tells a manifest from a receipt signed with the same key. */
export const MANIFEST_TYPE = 'siegelpost-manifest'

const LINE_PATTERN = /^([\da-f]{64}) {2}(.+)$/gm

export type ManifestItem = { path: string; sha256: string }

/** Returns a compact JWS whose payload is valid input for `sha256sum --check`. */
export function signManifest({ signingKey }: Keys, items: ManifestItem[]): Promise<string> {
  const lines = items.map(({ path, sha256 }) => `${sha256}  ${path}\n`)
  return new CompactSign(Buffer.from(lines.join('')))
    .setProtectedHeader({ alg: 'EdDSA', kid: signingKey.keyId, typ: MANIFEST_TYPE })
    .sign(signingKey.privateKey)
}

export function parseManifest(payload: string): ManifestItem[] {
  return [...payload.matchAll(LINE_PATTERN)].map(([, sha256 = '', path = '']) => ({ path, sha256 }))
}
