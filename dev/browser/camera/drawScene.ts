import { encode } from 'uqr'

import { ADDRESS_LINES, SAMPLE_PAGES, SMALL_PRINT_LINES } from './samplePages'

// The sheet is drawn in the points of an A4 page.
const PAGE_WIDTH = 595
const PAGE_HEIGHT = 842
const MARGIN = 60
const RIGHT_EDGE = PAGE_WIDTH - MARGIN
const QR_CODE_SIZE = 320
/** The largest fraction of the picture's width or height that the sheet covers. */
const PAGE_COVERAGE = 0.72
const INK_COLOR = '#1d2026'

type Context = CanvasRenderingContext2D
type TextStyle = { size?: number; isBold?: boolean; color?: string; align?: 'left' | 'right' }

export type Scene = { pageIndex: number; qrText: string | null; isTorchOn: boolean }

function drawLines(context: Context, lines: string[], y: number, style: TextStyle = {}): void {
  const { size = 12, isBold = false, color = INK_COLOR, align = 'left' } = style
  const x = align === 'left' ? MARGIN : RIGHT_EDGE
  context.font = `${isBold ? 'bold' : 'normal'} ${size}px Helvetica, Arial, sans-serif`
  context.fillStyle = color
  context.textAlign = align
  lines.forEach((line, index) =>
    context.fillText(line, x, y + index * size * 1.5, RIGHT_EDGE - MARGIN),
  )
}

function drawRule(context: Context, y: number, width = RIGHT_EDGE - MARGIN): void {
  context.fillStyle = '#a9a8a2'
  context.fillRect(MARGIN, y, width, 0.6)
}

function drawSamplePage(context: Context, pageIndex: number): void {
  const page = SAMPLE_PAGES[pageIndex % SAMPLE_PAGES.length] ?? SAMPLE_PAGES[0]
  drawLines(context, [page.sender], 84, {
    size: 21,
    isBold: true,
    color: page.color,
    align: 'right',
  })
  drawLines(context, ADDRESS_LINES, 160)
  drawLines(context, [`Blatt ${pageIndex + 1}`], 196, { align: 'right' })
  drawLines(context, [page.title], 290, { size: 18, isBold: true })
  drawLines(context, page.bodyLines, 326)

  page.fields.forEach(([label, value], index) => {
    const y = 410 + index * 36
    drawLines(context, [label], y)
    drawLines(context, [value], y, { isBold: true, align: 'right' })
    drawRule(context, y + 13)
  })

  context.strokeStyle = '#243a8f'
  context.lineWidth = 1.4
  context.stroke(new Path2D('M70 640c30-60 22 25 38-8s8 22 22 0 6 18 22-2 4 22 24 2q12 12 56-6'))
  drawRule(context, 652, 200)
  drawLines(context, ['Unterschrift'], 666, { size: 9 })
  drawRule(context, 760)
  drawLines(context, SMALL_PRINT_LINES, 776, { size: 7 })
}

function drawQrPage(context: Context, qrText: string): void {
  drawLines(context, ['Ihre Einladung zu Siegelpost'], 130, { size: 28, isBold: true })
  drawLines(context, ['Scannen Sie diesen Code mit der App.'], 170, { size: 18 })
  drawLines(context, [qrText], 740, { size: 16 })

  const { data: rows, size: moduleCount } = encode(qrText, { border: 0 })
  context.translate((PAGE_WIDTH - QR_CODE_SIZE) / 2, (PAGE_HEIGHT - QR_CODE_SIZE) / 2)
  context.scale(QR_CODE_SIZE / moduleCount, QR_CODE_SIZE / moduleCount)
  for (const [y, row] of rows.entries()) {
    for (const [x, isDark] of row.entries()) if (isDark) context.rect(x, y, 1, 1)
  }
  context.fill()
}

/** Draws a sheet of paper on a dark desk over the whole canvas. */
export function drawScene(context: Context, { pageIndex, qrText, isTorchOn }: Scene): void {
  const { width, height } = context.canvas
  context.translate(width / 2, height / 2)
  const desk = context.createRadialGradient(0, 0, 0, 0, 0, Math.hypot(width, height) / 2)
  desk.addColorStop(0, isTorchOn ? '#857a6b' : '#575046')
  desk.addColorStop(1, '#24211d')
  context.fillStyle = desk
  context.fillRect(-width / 2, -height / 2, width, height)

  const scale = PAGE_COVERAGE * Math.min(width / PAGE_WIDTH, height / PAGE_HEIGHT)
  context.rotate(pageIndex % 2 === 0 ? -0.025 : 0.015)
  context.scale(scale, scale)
  context.translate(-PAGE_WIDTH / 2, -PAGE_HEIGHT / 2)
  context.fillStyle = isTorchOn ? '#fffef9' : '#f3f0e8'
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT)

  if (qrText) drawQrPage(context, qrText)
  else drawSamplePage(context, pageIndex)
}
