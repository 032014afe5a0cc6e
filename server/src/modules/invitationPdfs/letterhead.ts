// The top third of a business letter as DIN 5008 (form B) lays it out for a DL window envelope.
import type { PdfDocument } from '../../pdf/document.ts'
import { drawFittedText, drawText, toSingleLine } from '../../pdf/text.ts'
import { PDF_COLORS, POINTS_PER_MM } from '../../pdf/theme.ts'

export type Area = { x: number; y: number; width: number; height: number }

/** Converts millimetres from the sheet's top left corner to points. */
export function createArea(xMm: number, yMm: number, widthMm: number, heightMm: number): Area {
  return {
    x: xMm * POINTS_PER_MM,
    y: yMm * POINTS_PER_MM,
    width: widthMm * POINTS_PER_MM,
    height: heightMm * POINTS_PER_MM,
  }
}

const SENDER_AREA = createArea(25, 21, 110, 20)
const LOGO_AREA = createArea(145, 15, 45, 20)
const RETURN_ADDRESS_AREA = createArea(25, 56, 78, 5)
const ADDRESS_AREA = createArea(25, 62.7, 78, 27.3)
const FIRST_FIELD_AREA = createArea(125, 56, 65, 14)
/** The upper fold mark, the punch mark and the lower fold mark. */
const MARK_AREAS = [
  createArea(5, 105, 5, 0.15),
  createArea(5, 148.5, 7, 0.15),
  createArea(5, 210, 5, 0.15),
]

const CAPTION_STYLE = { size: 7.5, color: PDF_COLORS.muted }

export type Letterhead = {
  organizationName: string
  /** PDFKit embeds an image once per distinct string, but a Buffer once per page. */
  logoDataUrl: string | null
  addressLines: string[]
}

/** `fields` fill the information block beside the window. */
export function drawLetterhead(
  document: PdfDocument,
  { organizationName, logoDataUrl, addressLines }: Letterhead,
  fields: { label: string; value: string }[],
): void {
  for (const { x, y, width, height } of MARK_AREAS) {
    document.rect(x, y, width, height).fill(PDF_COLORS.outline)
  }
  drawFittedText(document, organizationName, { ...SENDER_AREA, size: 17, font: 'semibold' })
  if (logoDataUrl) {
    const { x, y, width, height } = LOGO_AREA
    document.image(logoDataUrl, x, y, { fit: [width, height], align: 'right', valign: 'center' })
  }

  const address = addressLines.filter(Boolean).map(toSingleLine).join('\n')
  if (address) {
    drawFittedText(document, organizationName, { ...RETURN_ADDRESS_AREA, ...CAPTION_STYLE })
    drawFittedText(document, address, { ...ADDRESS_AREA, size: 10.5, color: 'black' })
  }

  let { y } = FIRST_FIELD_AREA
  for (const { label, value } of fields) {
    y = drawText(document, label, { ...FIRST_FIELD_AREA, ...CAPTION_STYLE, y }) + 1
    y = drawFittedText(document, toSingleLine(value), { ...FIRST_FIELD_AREA, size: 10, y }) + 10
  }
}
