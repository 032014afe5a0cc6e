import { buffer } from 'node:stream/consumers'

import PDFDocument from 'pdfkit'

import type { Locale } from '../locale.ts'
import { FONTS } from './fonts.ts'
import { POINTS_PER_MM } from './theme.ts'

export type PdfDocument = PDFKit.PDFDocument

export const PAGE_MARGIN = 20 * POINTS_PER_MM

/** `draw` receives an A4 document with one empty page and the fonts `regular` and `semibold`. */
export async function renderPdf(
  { title, locale }: { title: string; locale: Locale },
  draw: (document: PdfDocument) => void | Promise<void>,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    pdfVersion: '1.7',
    lang: locale,
    displayTitle: true,
    bufferPages: true,
    info: { Title: title, Creator: 'Siegelpost' },
  })
  for (const [fontName, font] of Object.entries(FONTS)) {
    // PDFKit accepts a fontkit font; its types omit that form.
    document.registerFont(fontName, font as unknown as PDFKit.Mixins.PDFFontSource)
  }
  await draw(document.font('regular'))
  document.end()
  return buffer(document)
}
