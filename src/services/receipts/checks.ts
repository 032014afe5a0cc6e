import type { Attachment, Message, Receipt, ReceiptKind } from '@/sdk/generated/client'
import type { Evidence } from '@/store/evidenceStore'

import { findAlteredDownloads } from '../attachments/integrity'
import { reportError } from '../diagnostics/reportError'
import { trackEvent } from '../diagnostics/usageEvents'
import { computePayloadHash, computeTextHash } from './hashes'
import {
  decodeReceipt,
  verifySignature,
  type ReceiptClaims,
  type SignatureResult,
} from './signatures'

const DIFFERENCES = [
  'receipt',
  'time',
  'parties',
  'subject',
  'body',
  'attachments',
  'payloadHash',
] as const

type Difference = (typeof DIFFERENCES)[number]

export type CheckStatus = 'passed' | 'failed' | 'notRun'
type ContentCheck = {
  status: CheckStatus
  differences: Difference[]
  alteredDownloads: Attachment[]
}
type SignatureCheck = { status: CheckStatus; result: SignatureResult | 'unchecked' }
export type EvidenceChecks = {
  /** The worse of the two statuses. */
  status: CheckStatus
  content: ContentCheck
  signature: SignatureCheck
}

export function findReceipt({ receipts }: Evidence, kind: ReceiptKind): Receipt | undefined {
  return receipts.find((receipt) => receipt.kind === kind)
}

function serializeAttachments(attachments: ReceiptClaims['attachments']): string {
  return JSON.stringify(attachments.map(({ sha256, fileName }) => sha256 + fileName).sort())
}

function listDifferences(message: Message, receipt: Receipt): Difference[] {
  const claims = decodeReceipt(receipt)?.claims
  if (!claims) return ['receipt']

  const attachmentHashes = message.attachments.map(({ sha256 }) => sha256)
  const payloadHash = computePayloadHash(message.id, attachmentHashes, receipt.at)
  // `readAt` is not compared: until the next sync it holds the phone's clock.
  const messageTime = receipt.kind === 'delivered' ? message.deliveredAt : receipt.at
  const matches: Record<Difference, boolean> = {
    receipt:
      claims.receiptId === receipt.id &&
      claims.kind === receipt.kind &&
      claims.messageId === message.id,
    time: claims.at === receipt.at && claims.at === messageTime,
    parties:
      claims.organizationId === message.organizationId && claims.direction === message.direction,
    subject: claims.subject === message.subject,
    body: claims.bodySha256 === computeTextHash(message.body),
    attachments:
      serializeAttachments(claims.attachments) === serializeAttachments(message.attachments),
    payloadHash: claims.payloadHash === payloadHash && receipt.payloadHash === payloadHash,
  }
  return DIFFERENCES.filter((difference) => !matches[difference])
}

function getStatus({ hasFailed, hasRun }: { hasFailed: boolean; hasRun: boolean }): CheckStatus {
  if (hasFailed) return 'failed'
  return hasRun ? 'passed' : 'notRun'
}

async function checkContent(message: Message, evidence: Evidence): Promise<ContentCheck> {
  const differences = evidence.receipts.flatMap((receipt) => listDifferences(message, receipt))
  const rehashResult = await findAlteredDownloads(message).catch(reportError)
  const alteredDownloads = rehashResult ?? []
  const status = getStatus({
    hasFailed: differences.length + alteredDownloads.length > 0,
    hasRun: rehashResult !== undefined && findReceipt(evidence, 'delivered') !== undefined,
  })
  return { status, differences: [...new Set(differences)], alteredDownloads }
}

function checkSignatures(evidence: Evidence): SignatureCheck {
  const { receipts, publicKeys } = evidence
  if (!publicKeys || !findReceipt(evidence, 'delivered')) {
    return { status: 'notRun', result: 'unchecked' }
  }
  const results = receipts.map((receipt) => verifySignature(receipt, publicKeys))
  const failure = results.find((result) => result !== 'valid')
  return failure ? { status: 'failed', result: failure } : { status: 'passed', result: 'valid' }
}

/** Checks that every receipt matches the message and is validly signed. It needs no network. */
export async function checkEvidence(message: Message, evidence: Evidence): Promise<EvidenceChecks> {
  const content = await checkContent(message, evidence)
  const signature = checkSignatures(evidence)
  const statuses = [content.status, signature.status]
  const status = getStatus({
    hasFailed: statuses.includes('failed'),
    hasRun: !statuses.includes('notRun'),
  })
  if (status === 'failed') trackEvent('receipt_check_failed')
  return { status, content, signature }
}
