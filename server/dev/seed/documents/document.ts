import { formatDate } from '../../../src/berlinTime.ts'
import { renderPdf, type PdfDocument } from '../../../src/pdf/document.ts'
import { drawText } from '../../../src/pdf/text.ts'
import { PDF_COLORS } from '../../../src/pdf/theme.ts'
import { CONTENT, drawBlocks, drawRule, type Block } from './blocks.ts'
import {
  ICON_SIZE_RATIO,
  ICON_VIEW_BOX_SIZE,
  type Brand,
  type Correspondent,
} from './correspondent.ts'

type DocumentContent = {
  sender: Correspondent
  recipient: Correspondent
  date: Date
  title: string
  blocks: Block[]
}

const LOGO_SIZE = 34
const HEADER_TOP = 44
const ADDRESS_TOP = 128
const TITLE_TOP = 236
const FOOTER_TOP = 782
const SMALL_PRINT_STYLE = { size: 7, lineGap: 2, color: PDF_COLORS.muted }

function drawLetterhead(document: PdfDocument, name: string, { color, iconPath }: Brand): void {
  const x = CONTENT.x + CONTENT.width - LOGO_SIZE
  const iconOffset = (LOGO_SIZE * (1 - ICON_SIZE_RATIO)) / 2
  document.roundedRect(x, HEADER_TOP, LOGO_SIZE, LOGO_SIZE, 8).fill(color)
  document
    .save()
    .translate(x + iconOffset, HEADER_TOP + iconOffset)
    .scale((LOGO_SIZE * ICON_SIZE_RATIO) / ICON_VIEW_BOX_SIZE)
    .path(iconPath)
    .fill('white')
    .restore()
  const box = { x: CONTENT.x, y: HEADER_TOP + 8, width: CONTENT.width - LOGO_SIZE - 10 }
  drawText(document, name, { ...box, size: 15, font: 'semibold', color, align: 'right' })
}

function drawAddressBlock(
  document: PdfDocument,
  { sender, recipient, date }: DocumentContent,
): void {
  const box = { x: CONTENT.x, width: 260 }
  const returnAddress = [sender.name, ...sender.addressLines].join(' · ')
  drawText(document, returnAddress, { ...box, ...SMALL_PRINT_STYLE, y: ADDRESS_TOP })
  const address = [recipient.name, ...recipient.addressLines].join('\n')
  drawText(document, address, { ...box, y: ADDRESS_TOP + 18, size: 10, lineGap: 3 })

  const references = { ...sender.references, Datum: formatDate(date, 'de') }
  const style = { x: 369, y: ADDRESS_TOP + 18, width: 170, size: 8, lineGap: 4 }
  drawText(document, Object.keys(references).join('\n'), { ...style, color: PDF_COLORS.muted })
  drawText(document, Object.values(references).join('\n'), { ...style, align: 'right' })
}

function drawFooter(document: PdfDocument, sender: Correspondent, pageLabel: string): void {
  const style = { ...CONTENT, ...SMALL_PRINT_STYLE, y: FOOTER_TOP + 8 }
  drawRule(document, FOOTER_TOP, PDF_COLORS.divider)
  drawText(document, `${sender.name}\n${sender.addressLines.join(', ')}`, style)
  if (sender.footerLines) drawText(document, sender.footerLines.join('\n'), { ...style, x: 260 })
  drawText(document, pageLabel, { ...style, align: 'right' })
}

/** Returns a German business letter as a PDF. */
export function renderDocument(content: DocumentContent): Promise<Buffer> {
  const { sender, title, blocks } = content
  return renderPdf({ title, locale: 'de' }, (document) => {
    drawAddressBlock(document, content)
    const titleBottom = drawText(document, title, {
      ...CONTENT,
      y: TITLE_TOP,
      size: 14,
      font: 'semibold',
    })
    drawBlocks(document, blocks, titleBottom + 16, sender.brand?.color ?? PDF_COLORS.muted)

    const pageCount = document.bufferedPageRange().count
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      document.switchToPage(pageIndex)
      if (sender.brand) drawLetterhead(document, sender.name, sender.brand)
      drawFooter(document, sender, `Seite ${pageIndex + 1} von ${pageCount}`)
    }
  })
}
