import type { PdfDocument } from './document.ts'
import { toPrintableText, type FONTS } from './fonts.ts'
import { PDF_COLORS } from './theme.ts'

const FONT_SIZE_STEP = 0.5
const MIN_FONT_SIZE = 4

export type TextStyle = PDFKit.Mixins.TextOptions & {
  size: number
  font?: keyof typeof FONTS
  color?: string
}

export type TextBox = TextStyle & { x: number; y: number; width: number }

function applyStyle(document: PdfDocument, { font = 'regular', size }: TextStyle): PdfDocument {
  return document.font(font).fontSize(size)
}

export function measureTextHeight(
  document: PdfDocument,
  text: string,
  style: TextStyle & { width: number },
): number {
  return applyStyle(document, style).heightOfString(toPrintableText(text), style)
}

/** Wraps the text in the box without starting a new page, and returns the y below it. */
export function drawText(document: PdfDocument, text: string, { x, y, ...style }: TextBox): number {
  applyStyle(document, style)
    .fillColor(style.color ?? PDF_COLORS.text)
    .text(toPrintableText(text), x, y, { height: Infinity, ...style })
  return document.y
}

/** Like `drawText`, but reduces the font size until the text fits `height`. */
export function drawFittedText(
  document: PdfDocument,
  text: string,
  { height, ...box }: TextBox & { height: number },
): number {
  let { size } = box
  while (size > MIN_FONT_SIZE && measureTextHeight(document, text, { ...box, size }) > height) {
    size -= FONT_SIZE_STEP
  }
  return drawText(document, text, { ...box, size })
}

/** Keeps a line break in a name or subject from passing for a line of the document's own. */
export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ')
}
