import { execFile } from 'node:child_process'
import fs from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'

import { describe, expect, test } from 'vitest'

import {
  createEvidence,
  editFile,
  resignManifest,
  runVerifyEvidence,
  writeInputFiles,
} from '../../test/evidence.ts'
import { runAdminCommand } from '../../test/adminCommand.ts'
import { startInstance } from '../../test/instances.ts'
import { dependencies, secrets } from '../../test/server.ts'
import { createZip, downloadZip } from '../../test/zip.ts'
import { deriveKeys, generateSecrets } from '../crypto/keys.ts'

const ATTACHMENT_PATH = 'attachments/Brief.pdf'

test('prints the signed facts of intact evidence', async () => {
  const evidence = await createEvidence()

  expect(await runVerifyEvidence(evidence)).toMatchObject({
    verified: true,
    messageId: evidence.message.id,
    organizationName: 'Havelwerk GmbH',
    displayName: 'Erika Mustermann',
    subject: 'Entgeltabrechnung',
    attachments: [{ fileName: 'Brief.pdf' }],
    deliveredAt: evidence.message.deliveredAt,
    readAt: evidence.message.readAt,
  })
})

test('runs without configuration and resolves paths against INIT_CWD', async () => {
  const { directory } = await writeInputFiles(await createEvidence())
  const args = ['verify-evidence', 'evidence.zip', '--jwks', 'jwks.json']

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'main.ts', ...args],
    { cwd: import.meta.dirname, env: { INIT_CWD: directory } },
  )

  expect(JSON.parse(stdout).verified).toBe(true)
})

test("accepts the organization's export after a change of the signing key", async () => {
  const { parties, message } = await createEvidence()
  const { RECEIPT_SIGNING_KEY } = generateSecrets()
  const instance = await startInstance({
    keys: await deriveKeys({ ...secrets, RECEIPT_SIGNING_KEY }),
  })
  const client = instance.createClient(parties.organization.apiKey)
  const files = await downloadZip(client.get(`/org/v1/messages/${message.id}/evidence`))
  const { body: jwks } = await client.get('/.well-known/jwks.json')

  expect(await runVerifyEvidence({ files, jwks })).toMatchObject({ verified: true })
})

test.each([
  ['an attachment byte', ATTACHMENT_PATH, '1.7', '1.6'],
  ['the text', 'letter.txt', 'Tag', 'Abend'],
  ['a time', 'receipts.json', '"at": "2', '"at": "1'],
  ['the certificate', 'certificate.pdf', 'Proof', 'Spoof'],
  ['the enclosed key', 'jwks.json', '"x": "', '"x": "A'],
])('fails after a change to %s', async (_name, filePath, original, replacement) => {
  const evidence = await createEvidence()
  editFile(evidence, filePath, original, replacement)

  await expect(runVerifyEvidence(evidence)).rejects.toThrow(`${filePath}: SHA-256 is`)
})

test.each([ATTACHMENT_PATH, 'receipts.json', 'manifest.jws'])(
  'fails without %s',
  async (filePath) => {
    const evidence = await createEvidence()
    delete evidence.files[filePath]

    await expect(runVerifyEvidence(evidence)).rejects.toThrow(`${filePath}: missing`)
  },
)

test('fails with an added attachment', async () => {
  const evidence = await createEvidence()
  evidence.files['attachments/Zusatz.pdf'] = Buffer.from('%PDF-1.7')

  await expect(runVerifyEvidence(evidence)).rejects.toThrow('"attachments/Zusatz.pdf": not listed')
})

test('fails with a renamed attachment', async () => {
  const evidence = await createEvidence()
  evidence.files['attachments/Mahnung.pdf'] = evidence.files[ATTACHMENT_PATH]
  delete evidence.files[ATTACHMENT_PATH]

  await expect(runVerifyEvidence(evidence)).rejects.toThrow(
    'attachments/Brief.pdf: missing; "attachments/Mahnung.pdf": not listed',
  )
})

test('fails with a second entry of the same name', async () => {
  const evidence = await createEvidence()
  const { zipPath, args } = await writeInputFiles(evidence)
  await fs.writeFile(
    zipPath,
    await createZip([['certificate.pdf', 'forged'], ...Object.entries(evidence.files)]),
  )

  await expect(runAdminCommand(args)).rejects.toHaveProperty(
    'cause.message',
    'Ambiguous archive: duplicate filename',
  )
})

test('fails without the read receipt', async () => {
  const evidence = await createEvidence()
  evidence.files['receipts.json'] = Buffer.from(JSON.stringify([evidence.message.receipts[0]]))

  await expect(runVerifyEvidence(evidence)).rejects.toThrow('receipts.json: SHA-256 is')
})

test('fails with the receipts of another message', async () => {
  const [evidence, otherEvidence] = [await createEvidence(), await createEvidence()]
  evidence.files['receipts.json'] = otherEvidence.files['receipts.json']

  await expect(runVerifyEvidence(evidence)).rejects.toThrow('receipts.json: SHA-256 is')
})

test("fails with a forger's key in the ZIP and a manifest signed with it", async () => {
  const evidence = await createEvidence()
  const { keyId, publicKey } = dependencies.keys.signingKey
  const forgedKeys = await deriveKeys(generateSecrets())
  forgedKeys.signingKey.keyId = keyId
  editFile(evidence, 'jwks.json', publicKey, forgedKeys.signingKey.publicKey)
  await resignManifest(evidence, forgedKeys)

  await expect(runVerifyEvidence(evidence)).rejects.toThrow(
    'manifest.jws: the signature is not valid under the given keys',
  )
})

test('fails with a receipt in place of the manifest', async () => {
  const evidence = await createEvidence()
  evidence.files['manifest.jws'] = Buffer.from(evidence.message.receipts[0].signature)

  await expect(runVerifyEvidence(evidence)).rejects.toThrow('expected siegelpost-manifest')
})

describe('with a valid manifest over changed content', () => {
  test.each([
    ['letter.txt', 'Tag', 'Abend', 'SHA-256 of letter.txt is'],
    [ATTACHMENT_PATH, '1.7', '1.6', 'SHA-256 of the attachments is'],
    ['receipts.json', '"at": "2', '"at": "1', 'at is 1'],
    ['receipts.json', '.eyJ', '.eyA', 'the signature is not valid'],
  ])(
    'fails on the receipt when %s has %s changed',
    async (filePath, original, replacement, expectedMessage) => {
      const evidence = await createEvidence()
      editFile(evidence, filePath, original, replacement)
      await resignManifest(evidence, dependencies.keys)

      await expect(runVerifyEvidence(evidence)).rejects.toThrow(
        `delivered receipt: ${expectedMessage}`,
      )
    },
  )

  test('fails on the read receipt of another message with the same content', async () => {
    const [evidence, otherEvidence] = [await createEvidence(), await createEvidence()]
    const receipts = [evidence.message.receipts[0], otherEvidence.message.receipts[1]]
    evidence.files['receipts.json'] = Buffer.from(JSON.stringify(receipts))
    await resignManifest(evidence, dependencies.keys)

    await expect(runVerifyEvidence(evidence)).rejects.toThrow(
      'expected the read receipt of message',
    )
  })
})

test.each([
  ['evidence.zip', 'Invalid ZIP'],
  ['jwks.json', 'Invalid --jwks'],
])('names %s when it is another kind of file', async (fileName, expectedMessage) => {
  const { directory, args } = await writeInputFiles(await createEvidence())
  await fs.writeFile(path.join(directory, fileName), '{}')

  await expect(runAdminCommand(args)).rejects.toThrow(expectedMessage)
})
