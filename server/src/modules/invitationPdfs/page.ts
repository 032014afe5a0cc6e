import { formatDate, formatDeadline } from '../../berlinTime.ts'
import type { Locale } from '../../locale.ts'
import { drawBrandMark } from '../../pdf/brandMark.ts'
import type { PdfDocument } from '../../pdf/document.ts'
import { drawQrCode } from '../../pdf/qrCode.ts'
import { drawFittedText, drawText, type TextStyle } from '../../pdf/text.ts'
import { PDF_COLORS } from '../../pdf/theme.ts'
import { createArea, drawLetterhead, type Area, type Letterhead } from './letterhead.ts'
import { INVITATION_TEXTS } from './texts.ts'

const HEADING_AREA = createArea(25, 108, 165, 9)
const INTRODUCTION_AREA = createArea(25, 119, 165, 25)
// Between the folds at 105 and 210 mm: no crease crosses the code, and the window never shows it.
const CODE_PANEL_AREA = createArea(25, 148, 165, 46)
const QR_CODE_AREA = createArea(29, 152, 38, 38)
const CODE_AREA = createArea(74, 159.5, 113, 28)
const FIRST_STEP_AREA = createArea(25, 202, 51, 26)
const STEP_GAP = 17
const WARNING_AREA = createArea(25, 231, 165, 20)
const CLOSING_AREA = createArea(25, 256, 165, 17)
const BRAND_ICON_AREA = createArea(25, 276, 9, 9)
const BRAND_NAME_AREA = createArea(36.5, 276.7, 100, 9)

const BODY_STYLE: TextStyle = { size: 10, lineGap: 2 }
const EMPHASIS_STYLE: TextStyle = { ...BODY_STYLE, font: 'semibold' }
const BRAND_STYLE = { font: 'semibold', color: PDF_COLORS.primary } as const

export type InvitationPage = Letterhead & {
  code: string
  url: string
  memberReference: string
  expiresAt: Date
  printedAt: Date
  locale: Locale
}

function fillArea(document: PdfDocument, area: Area, radius: number, color: string): void {
  document.roundedRect(area.x, area.y, area.width, area.height, radius).fill(color)
}

function drawCodePanel(document: PdfDocument, page: InvitationPage): void {
  const texts = INVITATION_TEXTS[page.locale]
  fillArea(document, CODE_PANEL_AREA, 14, PDF_COLORS.primarySoft)
  fillArea(document, QR_CODE_AREA, 6, PDF_COLORS.surface)
  drawQrCode(document, page.url, QR_CODE_AREA)

  const groupedCode = page.code.replace(/.{4}(?=.)/g, '$& ')
  const expiry = texts.expiry(formatDeadline(page.expiresAt, page.locale))
  let y = drawText(document, texts.codeLabel, { ...CODE_AREA, ...EMPHASIS_STYLE })
  y = drawText(document, groupedCode, { ...CODE_AREA, ...BRAND_STYLE, y: y + 5, size: 24 })
  drawText(document, expiry, { ...CODE_AREA, y: y + 7, size: 9 })
}

function drawSteps(document: PdfDocument, locale: Locale): void {
  const radius = 9
  const numberStyle = { ...EMPHASIS_STYLE, color: PDF_COLORS.surface, width: 2 * radius }
  const { y, width } = FIRST_STEP_AREA
  for (const [index, { title, text }] of INVITATION_TEXTS[locale].steps.entries()) {
    const x = FIRST_STEP_AREA.x + index * (width + STEP_GAP)
    document.circle(x + radius, y + radius, radius).fill(PDF_COLORS.primary)
    drawText(document, String(index + 1), { ...numberStyle, x, y: y + 3, align: 'center' })
    drawText(document, title, { ...EMPHASIS_STYLE, x: x + 25, y: y + 3, width })
    drawText(document, text, { ...BODY_STYLE, x, y: y + 24, width, size: 9.5 })
  }
}

function drawFooter(document: PdfDocument, locale: Locale): void {
  const { x, y, width } = BRAND_ICON_AREA
  fillArea(document, BRAND_ICON_AREA, 6, PDF_COLORS.primary)
  drawBrandMark(document, { x: x + 4, y: y + 7, width: width - 8 })
  const taglineY = drawText(document, 'Siegelpost', {
    ...BRAND_NAME_AREA,
    ...BRAND_STYLE,
    size: 9.5,
  })
  const taglineBox = { ...BRAND_NAME_AREA, y: taglineY, size: 8, color: PDF_COLORS.muted }
  drawText(document, INVITATION_TEXTS[locale].tagline, taglineBox)
}

export function drawInvitationPage(document: PdfDocument, page: InvitationPage): void {
  const texts = INVITATION_TEXTS[page.locale]
  drawLetterhead(document, page, [
    { label: texts.memberReference, value: page.memberReference },
    { label: texts.date, value: formatDate(page.printedAt, page.locale) },
  ])
  drawText(document, texts.heading, { ...HEADING_AREA, ...BRAND_STYLE, size: 16 })
  drawText(document, texts.introduction, { ...INTRODUCTION_AREA, ...BODY_STYLE, paragraphGap: 6 })
  drawCodePanel(document, page)
  drawSteps(document, page.locale)

  const y = drawText(document, texts.warningHeading, { ...WARNING_AREA, ...EMPHASIS_STYLE })
  drawText(document, texts.warning, { ...WARNING_AREA, ...BODY_STYLE, y })
  const closing = `${texts.closing}\n${page.organizationName}`
  drawFittedText(document, closing, { ...CLOSING_AREA, ...BODY_STYLE })
  drawFooter(document, page.locale)
}
