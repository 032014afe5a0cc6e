import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'

import { onTestFinished } from 'vitest'

import { computeSha256 } from '../src/crypto/hashes.ts'
import type { Keys } from '../src/crypto/keys.ts'
import { signManifest } from '../src/modules/evidence/manifest.ts'
import { runAdminCommand } from './adminCommand.ts'
import { createAttachment, createConnection, createInboundMessage } from './factories.ts'
import { createZip, downloadZip } from './zip.ts'

type Evidence = { files: Record<string, Buffer>; jwks: object }

/** Exports a read message with one attachment. `jwks` is the server's published key set. */
export async function createEvidence() {
  const parties = await createConnection()
  const { client } = parties.member
  const attachment = await createAttachment(parties.organization, {
    bytes: Buffer.from('%PDF-1.7'),
  })
  const { id } = await createInboundMessage(parties, { attachments: [attachment] })
  const { body: message } = await client.post(`/messages/${id}/read`).expect(200)
  const { body: jwks } = await client.get('/.well-known/jwks.json')
  const files = await downloadZip(client.get(`/messages/${id}/evidence`))
  return { parties, message, jwks, files }
}

/** Replaces the first occurrence and leaves every other byte unchanged. */
export function editFile(
  { files }: Evidence,
  filePath: string,
  original: string,
  replacement: string,
) {
  const content = files[filePath].toString('latin1').replace(original, replacement)
  files[filePath] = Buffer.from(content, 'latin1')
}

export async function resignManifest({ files }: Evidence, keys: Keys) {
  const items = Object.entries(files)
    .filter(([path]) => path !== 'manifest.jws')
    .map(([path, content]) => ({ path, sha256: computeSha256(content).toString('hex') }))
  files['manifest.jws'] = Buffer.from(await signManifest(keys, items))
}

/** Writes `evidence.zip` and `jwks.json` to a directory that lasts for the current test. */
export async function writeInputFiles({ files, jwks }: Evidence) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'siegelpost-evidence-'))
  onTestFinished(() => fs.rm(directory, { recursive: true }))
  const zipPath = path.join(directory, 'evidence.zip')
  const jwksPath = path.join(directory, 'jwks.json')
  await fs.writeFile(zipPath, await createZip(Object.entries(files)))
  await fs.writeFile(jwksPath, JSON.stringify(jwks))
  return { directory, zipPath, args: ['verify-evidence', zipPath, '--jwks', jwksPath] }
}

export async function runVerifyEvidence(evidence: Evidence) {
  const { args } = await writeInputFiles(evidence)
  return runAdminCommand(args)
}
