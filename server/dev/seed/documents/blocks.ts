import type { PdfDocument } from '../../../src/pdf/document.ts'
import { drawText, measureTextHeight } from '../../../src/pdf/text.ts'
import { PDF_COLORS } from '../../../src/pdf/theme.ts'

/** The first row is the header. */
type Table = { table: string[][]; hasTotal?: boolean }

/** A string is a paragraph. */
export type Block =
  | string
  | Table
  | { heading: string; startsPage?: boolean }
  | { list: string[] }
  | { checkboxes: string[] }
  | { fields: string[] }

export const CONTENT = { x: 71, width: 468 }

const CONTINUATION_TOP = 110
const CONTENT_BOTTOM = 765
const BODY_STYLE = { ...CONTENT, size: 10, lineGap: 3 }
const BLOCK_GAP = 10
const LIST_INDENT = 20
const ROW_HEIGHT = 19
const VALUE_COLUMN_WIDTH = 105
const FIELD_HEIGHT = 46

export function drawRule(document: PdfDocument, y: number, color: string): void {
  document.rect(CONTENT.x, y, CONTENT.width, 0.5).fill(color)
}

function drawTable(
  document: PdfDocument,
  { table, hasTotal }: Table,
  top: number,
  accentColor: string,
): number {
  for (const [rowIndex, [label = '', ...values]] of table.entries()) {
    const y = top + rowIndex * ROW_HEIGHT
    const isHeader = rowIndex === 0
    const isEmphasized = isHeader || (hasTotal && rowIndex === table.length - 1)
    if (isEmphasized) {
      document
        .rect(CONTENT.x, y, CONTENT.width, ROW_HEIGHT)
        .fill(isHeader ? accentColor : PDF_COLORS.inset)
    }
    drawRule(document, y + ROW_HEIGHT, PDF_COLORS.divider)

    const font = isEmphasized ? 'semibold' : 'regular'
    const style = { y: y + 4, size: 9, font, color: isHeader ? 'white' : PDF_COLORS.text } as const
    drawText(document, label, { ...style, x: CONTENT.x + 6, width: CONTENT.width })
    for (const [columnIndex, value] of values.toReversed().entries()) {
      const width = CONTENT.width - 6 - columnIndex * VALUE_COLUMN_WIDTH
      drawText(document, value, { ...style, x: CONTENT.x, width, align: 'right' })
    }
  }
  return top + table.length * ROW_HEIGHT + 6
}

function drawList(
  document: PdfDocument,
  items: string[],
  top: number,
  drawMarker: (y: number, index: number) => void,
): number {
  const box = { x: CONTENT.x + LIST_INDENT, width: CONTENT.width - LIST_INDENT }
  let y = top
  for (const [index, item] of items.entries()) {
    drawMarker(y, index)
    y = drawText(document, item, { ...BODY_STYLE, ...box, y }) + 4
  }
  return y
}

function drawFields(document: PdfDocument, labels: string[], top: number): number {
  for (const [index, label] of labels.entries()) {
    const y = top + index * FIELD_HEIGHT + 28
    drawRule(document, y, PDF_COLORS.outline)
    drawText(document, label, { ...CONTENT, y: y + 3, size: 8, color: PDF_COLORS.muted })
  }
  return top + labels.length * FIELD_HEIGHT
}

/** Returns the y below the block. */
function drawBlock(document: PdfDocument, block: Block, top: number, accentColor: string): number {
  if (typeof block === 'string') return drawText(document, block, { ...BODY_STYLE, y: top })
  if ('table' in block) return drawTable(document, block, top, accentColor)
  if ('fields' in block) return drawFields(document, block.fields, top)
  if ('list' in block) {
    return drawList(document, block.list, top, (y, index) =>
      drawText(document, `${index + 1}.`, { ...BODY_STYLE, y }),
    )
  }
  if ('checkboxes' in block) {
    return drawList(document, block.checkboxes, top, (y) =>
      document.rect(CONTENT.x, y + 1, 10, 10).stroke(PDF_COLORS.outline),
    )
  }
  const style = { size: 11, font: 'semibold', color: accentColor } as const
  return drawText(document, block.heading, { ...CONTENT, ...style, y: top + 4 }) - 4
}

function needsNewPage(document: PdfDocument, block: Block, y: number): boolean {
  if (typeof block !== 'string') return 'startsPage' in block && Boolean(block.startsPage)
  return y + measureTextHeight(document, block, BODY_STYLE) > CONTENT_BOTTOM
}

export function drawBlocks(
  document: PdfDocument,
  blocks: Block[],
  top: number,
  accentColor: string,
): void {
  let y = top
  for (const block of blocks) {
    if (needsNewPage(document, block, y)) {
      document.addPage()
      y = CONTINUATION_TOP
    }
    y = drawBlock(document, block, y, accentColor) + BLOCK_GAP
  }
}
