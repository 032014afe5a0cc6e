import { createAttachment } from '../../../dev/testing/factories'
import { startWithAttachment } from '../../../dev/testing/reading'
import { signDelivery } from '../../../dev/testing/receipts'
import { downloadMessage } from '../attachments/downloads'
import { checkEvidence } from './checks'

async function startWithEvidence() {
  const app = await startWithAttachment({ subject: 'Şahin Łukasz Größe 📬' })
  const { receipt, publicKey } = signDelivery(app.message)
  return { ...app, evidence: { id: app.message.id, receipts: [receipt], publicKeys: [publicKey] } }
}

test('passes an intact message', async () => {
  const { message, evidence } = await startWithEvidence()

  expect(await checkEvidence(message, evidence)).toMatchObject({ status: 'passed' })
})

test.each([
  [['subject'], { subject: 'Kündigung' }],
  [['body'], { body: 'Guten Abend' }],
  [['time'], { deliveredAt: '2027-01-05T09:00:00.000Z' }],
  [['parties'], { direction: 'outbound' }],
  [['attachments', 'payloadHash'], { attachments: [createAttachment()] }],
] as const)('reports the differences %j', async (differences, changes) => {
  const { message, evidence } = await startWithEvidence()

  const { content } = await checkEvidence({ ...message, ...changes }, evidence)

  expect(content).toMatchObject({ status: 'failed', differences })
})

test('reports a download that was altered on the phone', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const { platform, message, attachment, evidence } = await startWithEvidence()
  await downloadMessage(message)
  platform.controls.alterStoredFiles()

  const { content } = await checkEvidence(message, evidence)

  expect(content).toMatchObject({ status: 'failed', alteredDownloads: [attachment] })
})

test('fails a signature that another key made', async () => {
  const { message, evidence } = await startWithEvidence()
  const publicKeys = [signDelivery(message).publicKey]

  const { signature } = await checkEvidence(message, { ...evidence, publicKeys })

  expect(signature).toEqual({ status: 'failed', result: 'invalid' })
})

test('fails a signature whose key is not published', async () => {
  const { message, evidence } = await startWithEvidence()

  const { signature } = await checkEvidence(message, { ...evidence, publicKeys: [] })

  expect(signature).toEqual({ status: 'failed', result: 'unknownKey' })
})

test.each([
  ['public keys', { publicKeys: null }],
  ['receipts', { receipts: [] }],
])('reports the checks as not run without %s', async (_name, changes) => {
  const { message, evidence } = await startWithEvidence()

  const { status } = await checkEvidence(message, { ...evidence, ...changes })

  expect(status).toBe('notRun')
})
