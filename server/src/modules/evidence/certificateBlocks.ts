// Each block starts at `document.y`, on a new page if it does not fit, and moves `document.y` down.
import { PAGE_MARGIN, type PdfDocument } from '../../pdf/document.ts'
import { drawText, measureTextHeight, toSingleLine, type TextStyle } from '../../pdf/text.ts'
import { PDF_COLORS, POINTS_PER_MM } from '../../pdf/theme.ts'

export const CONTENT_COLUMN = { x: PAGE_MARGIN, width: 170 * POINTS_PER_MM }
export const NOTE_STYLE: TextStyle = { size: 8, color: PDF_COLORS.muted }
export const PARAGRAPH_STYLE: TextStyle = { size: 8.5, lineGap: 1.5 }

/**
 * Inter's contextual alternates would print `3x4` as `3×4`. PDFKit hands `features` to fontkit,
 * which accepts this object; PDFKit's types declare only the array form.
 */
export const VERBATIM_STYLE = { features: { calt: false } as unknown as TextStyle['features'] }

const LABEL_WIDTH = 108
const VALUE_COLUMN = { x: PAGE_MARGIN + LABEL_WIDTH, width: CONTENT_COLUMN.width - LABEL_WIDTH }
const HEADING_STYLE: TextStyle = { size: 10.5, font: 'semibold', color: PDF_COLORS.primary }
const SECTION_GAP = 16
const ROW_PADDING = 4.5
const PANEL = { padding: 12, gap: 10, headingHeight: 18, itemGap: 4, bulletWidth: 9 }

export type Row = { label: string; value: string; note?: string }
type Panel = { heading: string; items: string[] }

function reserveHeight(document: PdfDocument, height: number): number {
  if (document.y + height > document.page.maxY()) document.addPage()
  return document.y
}

export function drawParagraph(document: PdfDocument, text: string, style: TextStyle): void {
  const box = { ...style, ...CONTENT_COLUMN }
  document.y += ROW_PADDING
  const y = reserveHeight(document, measureTextHeight(document, text, box))
  document.y = drawText(document, text, { ...box, y }) + ROW_PADDING
}

/** `minSectionHeight` keeps the heading on one page with the start of its section. */
export function drawHeading(document: PdfDocument, text: string, minSectionHeight: number): void {
  document.y += SECTION_GAP
  const y = reserveHeight(document, minSectionHeight)
  document.y = drawText(document, text, { ...HEADING_STYLE, ...CONTENT_COLUMN, y }) + 1
}

export function drawRow(document: PdfDocument, row: Row): void {
  const value = toSingleLine(row.value)
  const note = toSingleLine(row.note ?? '')
  const valueBox = { ...VERBATIM_STYLE, ...VALUE_COLUMN, size: 10, font: 'semibold' as const }
  const noteBox = { ...VERBATIM_STYLE, ...VALUE_COLUMN, ...NOTE_STYLE }
  const valueHeight = measureTextHeight(document, value, valueBox) + 1
  const height = valueHeight + measureTextHeight(document, note, noteBox) + 2 * ROW_PADDING
  const top = reserveHeight(document, height)
  const y = top + ROW_PADDING

  drawText(document, row.label, { ...NOTE_STYLE, ...CONTENT_COLUMN, size: 9, y: y + 1 })
  drawText(document, value, { ...valueBox, y })
  drawText(document, note, { ...noteBox, y: y + valueHeight })
  document.rect(PAGE_MARGIN, top + height, CONTENT_COLUMN.width, 0.5).fill(PDF_COLORS.divider)
  document.y = top + height
}

export function drawCompactRow(document: PdfDocument, label: string, value: string): void {
  const valueBox = { ...VERBATIM_STYLE, ...VALUE_COLUMN, size: NOTE_STYLE.size }
  const y = reserveHeight(document, measureTextHeight(document, value, valueBox))
  drawText(document, label, { ...NOTE_STYLE, ...CONTENT_COLUMN, y })
  document.y = drawText(document, value, { ...valueBox, y }) + 2
}

/** Draws bulleted lists side by side, in boxes of equal height. */
export function drawPanels(document: PdfDocument, panels: Panel[]): void {
  const { padding, gap, headingHeight, itemGap, bulletWidth } = PANEL
  const width = (CONTENT_COLUMN.width + gap) / panels.length - gap
  const itemStyle = { ...PARAGRAPH_STYLE, width: width - 2 * padding - bulletWidth }
  const listHeights = panels.map(({ items }) =>
    measureTextHeight(document, items.join('\n'), { ...itemStyle, paragraphGap: itemGap }),
  )
  const height = headingHeight + Math.max(...listHeights) - itemGap + 2 * padding
  document.y += SECTION_GAP
  const top = reserveHeight(document, height)

  for (const [index, { heading, items }] of panels.entries()) {
    const left = PAGE_MARGIN + index * (width + gap)
    const x = left + padding
    document.roundedRect(left, top, width, height, 8).fill(PDF_COLORS.inset)
    drawText(document, heading, { ...HEADING_STYLE, x, y: top + padding, width })
    let y = top + padding + headingHeight
    for (const item of items) {
      document.circle(x + 1.5, y + 5.5, 1.3).fill(PDF_COLORS.outline)
      y = drawText(document, item, { ...itemStyle, x: x + bulletWidth, y }) + itemGap
    }
  }
  document.y = top + height
}
