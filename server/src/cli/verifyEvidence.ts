import fs from 'node:fs/promises'

import { Command } from 'commander'

import { verifyEvidence } from '../modules/evidence/verification.ts'
import { MAX_MESSAGE_SIZE_BYTES } from '../modules/files/limits.ts'
import { JwksSchema, type Jwks } from '../modules/receipts/schemas.ts'
import { readZip } from '../zip/readZip.ts'

/** Far above any export, whose files besides the attachments are small. */
const MAX_EVIDENCE_SIZE_BYTES = 2 * MAX_MESSAGE_SIZE_BYTES

async function readJwksFile(filePath: string): Promise<Jwks> {
  try {
    const text = new TextDecoder().decode(await fs.readFile(filePath))
    const { data: jwks } = JwksSchema.safeParse(JSON.parse(text))
    if (!jwks) throw new Error('expected the content of /.well-known/jwks.json')
    return jwks
  } catch (cause) {
    throw new Error(`Invalid --jwks ${filePath}`, { cause })
  }
}

async function readEvidenceFile(filePath: string): Promise<Map<string, Buffer>> {
  try {
    const { size } = await fs.stat(filePath)
    if (size > MAX_EVIDENCE_SIZE_BYTES) {
      throw new Error(`expected at most ${MAX_EVIDENCE_SIZE_BYTES} bytes, received ${size}`)
    }
    return await readZip(await fs.readFile(filePath), MAX_EVIDENCE_SIZE_BYTES)
  } catch (cause) {
    throw new Error(`Invalid ZIP ${filePath}`, { cause })
  }
}

export function createVerifyEvidenceCommand(): Command {
  return new Command('verify-evidence')
    .description('check an evidence ZIP and print its signed facts; needs no configuration')
    .argument('<zip>', 'the exported evidence')
    .requiredOption('--jwks <file>', "a trusted copy of the operator's /.well-known/jwks.json")
    .action(async (zipPath: string, options: { jwks: string }) => {
      const jwks = await readJwksFile(options.jwks)
      const facts = await verifyEvidence(await readEvidenceFile(zipPath), jwks)
      console.log(JSON.stringify({ verified: true, ...facts }, null, 2))
    })
}
