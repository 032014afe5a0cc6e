import { formatDateTime } from '../../berlinTime.ts'
import type { Locale } from '../../locale.ts'
import { drawBrandMark } from '../../pdf/brandMark.ts'
import { PAGE_MARGIN, renderPdf, type PdfDocument } from '../../pdf/document.ts'
import { MISSING_GLYPH, toPrintableText } from '../../pdf/fonts.ts'
import { drawText, toSingleLine } from '../../pdf/text.ts'
import { PDF_COLORS } from '../../pdf/theme.ts'
import type { Receipt, ReceiptClaims } from '../receipts/schemas.ts'
import {
  CONTENT_COLUMN,
  drawCompactRow,
  drawHeading,
  drawPanels,
  drawParagraph,
  drawRow,
  NOTE_STYLE,
  PARAGRAPH_STYLE,
  VERBATIM_STYLE,
  type Row,
} from './certificateBlocks.ts'
import { CERTIFICATE_TEXTS } from './certificateTexts.ts'
import { BODY_PATH } from './layout.ts'

const HEADER_HEIGHT = 92

/** `claims` are those of the delivery receipt, so the certificate shows only what is signed. */
type Certificate = { claims: ReceiptClaims; receipts: Receipt[]; exportedAt: Date; locale: Locale }

function drawHeader(document: PdfDocument, { locale }: Certificate): void {
  const { title, subtitle } = CERTIFICATE_TEXTS[locale]
  const style = { ...CONTENT_COLUMN, color: PDF_COLORS.surface }
  document.rect(0, 0, document.page.width, HEADER_HEIGHT).fill(PDF_COLORS.primary)
  drawText(document, title, { ...style, y: 27, size: 22, font: 'semibold' })
  drawText(document, subtitle, { ...style, y: 56, size: 10, color: PDF_COLORS.primarySoft })
  drawBrandMark(document, { x: 424, y: 36, width: 38 })
  drawText(document, 'Siegelpost', { ...style, y: 41, size: 13, font: 'semibold', align: 'right' })
}

function drawStatus(document: PdfDocument, status: string): void {
  const top = HEADER_HEIGHT + 20
  const style = { size: 9, font: 'semibold', color: PDF_COLORS.success } as const
  const width = document.font(style.font).fontSize(style.size).widthOfString(status) + 32
  document.roundedRect(PAGE_MARGIN, top, width, 20, 10).fill(PDF_COLORS.successSoft)
  document
    .path(`M${PAGE_MARGIN + 9} ${top + 10}l3 3 5.5-6`)
    .lineWidth(1.4)
    .stroke(style.color)
  drawText(document, status, { ...style, x: PAGE_MARGIN + 22, y: top + 4.5, width })
  document.y = top + 24
}

function drawDelivery(document: PdfDocument, { claims, receipts, locale }: Certificate): void {
  const texts = CERTIFICATE_TEXTS[locale]
  const readAt = receipts.find(({ kind }) => kind === 'read')?.at
  drawStatus(document, readAt ? texts.statusRead : texts.statusDelivered)
  const subject = toSingleLine(claims.subject)
  drawParagraph(document, subject, { ...VERBATIM_STYLE, size: 16, font: 'semibold' })

  const member = { value: claims.displayName, note: texts.memberNote(claims.memberReference) }
  const organization = {
    value: claims.organizationName,
    note: texts.organizationNote(claims.organizationId),
  }
  const isInbound = claims.direction === 'inbound'
  drawRow(document, { label: texts.sender, ...(isInbound ? organization : member) })
  drawRow(document, { label: texts.recipient, ...(isInbound ? member : organization) })

  const createTimeRow = (label: string, at: string): Row => ({
    label,
    value: formatDateTime(new Date(at), locale),
    note: `${at} (UTC)`,
  })
  const unreadRow = { label: texts.unreadLabel, value: texts.unread }
  drawRow(document, createTimeRow(texts.deliveredAt, claims.at))
  drawRow(document, readAt ? createTimeRow(texts.readAt, readAt) : unreadRow)
}

function drawContents(document: PdfDocument, { claims, locale }: Certificate): void {
  const texts = CERTIFICATE_TEXTS[locale]
  drawHeading(document, texts.contentHeading, 50)
  drawRow(document, { label: texts.body, value: BODY_PATH, note: claims.bodySha256 })
  for (const [index, { fileName, sha256 }] of claims.attachments.entries()) {
    drawRow(document, { label: `${texts.attachment} ${index + 1}`, value: fileName, note: sha256 })
  }
  if (toPrintableText(JSON.stringify(claims)).includes(MISSING_GLYPH)) {
    drawParagraph(document, texts.missingGlyphNote, NOTE_STYLE)
  }
}

function drawExplanation(document: PdfDocument, { claims, receipts, locale }: Certificate): void {
  const texts = CERTIFICATE_TEXTS[locale]
  drawPanels(document, [
    { heading: texts.provenHeading, items: texts.proven },
    { heading: texts.unprovenHeading, items: texts.unproven },
  ])
  drawHeading(document, texts.verificationHeading, 116)
  drawParagraph(document, texts.verification, PARAGRAPH_STYLE)
  drawCompactRow(document, texts.publicKeys, `${claims.iss}/.well-known/jwks.json`)
  drawCompactRow(document, texts.messageId, claims.messageId)
  for (const { kind, payloadHash } of receipts) {
    drawCompactRow(document, texts.receiptHash[kind], payloadHash)
  }
}

function drawFooters(document: PdfDocument, { exportedAt, locale }: Certificate): void {
  const texts = CERTIFICATE_TEXTS[locale]
  const pageCount = document.bufferedPageRange().count
  const box = { ...NOTE_STYLE, ...CONTENT_COLUMN, y: document.page.maxY() + 16 }
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex)
    drawText(document, texts.exportedAt(formatDateTime(exportedAt, locale)), box)
    drawText(document, texts.page(pageIndex + 1, pageCount), { ...box, align: 'right' })
  }
}

export function renderCertificate(certificate: Certificate): Promise<Buffer> {
  const { locale } = certificate
  return renderPdf({ title: CERTIFICATE_TEXTS[locale].title, locale }, (document) => {
    drawHeader(document, certificate)
    drawDelivery(document, certificate)
    drawContents(document, certificate)
    drawExplanation(document, certificate)
    drawFooters(document, certificate)
  })
}
