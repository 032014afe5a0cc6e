import { breakTextIntoLines, PageSizes, type PDFDocument, type PDFFont } from 'pdf-lib/cjs'

import type { TextDocument } from '@/platform/pdf'

const [PAGE_WIDTH_POINTS, PAGE_HEIGHT_POINTS] = PageSizes.A4
const MARGIN_POINTS = 64
const LINE_WIDTH_POINTS = PAGE_WIDTH_POINTS - 2 * MARGIN_POINTS
const TITLE_SIZE_POINTS = 16
const BODY_SIZE_POINTS = 11
const LINE_HEIGHT_RATIO = 1.5

type Line = { text: string; size: number }

/** Wraps `text`, with `?` for each character that `font` lacks. */
function layOutLines(text: string, font: PDFFont, size: number): Line[] {
  const characters = new Set(String.fromCodePoint(...font.getCharacterSet()))
  const wrapLine = (line: string, separator: string): string[] =>
    breakTextIntoLines(line, [separator], LINE_WIDTH_POINTS, (segment) =>
      font.widthOfTextAtSize(segment, size),
    )

  return text
    .normalize('NFC')
    .replaceAll('\t', ' ')
    .split(/\r?\n/)
    .map((line) =>
      line.replace(/./gsu, (character) => (characters.has(character) ? character : '?')),
    )
    .flatMap((line) => wrapLine(line || ' ', ' '))
    .flatMap((line) =>
      font.widthOfTextAtSize(line, size) > LINE_WIDTH_POINTS ? wrapLine(line, '') : line,
    )
    .map((line) => ({ text: line, size }))
}

/** Appends as many A4 pages as the title and the text need. */
export function addTextPages(pdf: PDFDocument, font: PDFFont, document: TextDocument): void {
  const lines = [
    ...layOutLines(document.title, font, TITLE_SIZE_POINTS),
    ...layOutLines(`\n${document.text}`, font, BODY_SIZE_POINTS),
  ]
  let page = pdf.addPage(PageSizes.A4)
  let y = PAGE_HEIGHT_POINTS - MARGIN_POINTS

  for (const { text, size } of lines) {
    if (y < MARGIN_POINTS) {
      page = pdf.addPage(PageSizes.A4)
      y = PAGE_HEIGHT_POINTS - MARGIN_POINTS
    }
    y -= size * LINE_HEIGHT_RATIO
    page.drawText(text, { x: MARGIN_POINTS, y, font, size })
  }
}
