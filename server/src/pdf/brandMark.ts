import type { PdfDocument } from './document.ts'
import { PDF_COLORS } from './theme.ts'

const MARK_WIDTH = 160
const FLAP_COLOR = '#c0cff0'
const SEAL = { x: 80, y: 62, radius: 21, lobeRadius: 5.6, lobeCount: 14 }

/** Draws the white envelope with its gold seal. It needs a dark background. */
export function drawBrandMark(
  document: PdfDocument,
  { x, y, width }: { x: number; y: number; width: number },
): void {
  document
    .save()
    .translate(x, y)
    .scale(width / MARK_WIDTH)
  document.lineCap('round').lineJoin('round').lineWidth(5)
  document.roundedRect(0, 0, MARK_WIDTH, 108, 13).fill(PDF_COLORS.surface)
  document.path('M7 9l73 54 73-54').stroke(FLAP_COLOR)

  for (let lobeIndex = 0; lobeIndex < SEAL.lobeCount; lobeIndex++) {
    const angle = (2 * Math.PI * lobeIndex) / SEAL.lobeCount
    const lobeX = SEAL.x + SEAL.radius * Math.cos(angle)
    const lobeY = SEAL.y + SEAL.radius * Math.sin(angle)
    document.circle(lobeX, lobeY, SEAL.lobeRadius)
  }
  document.circle(SEAL.x, SEAL.y, SEAL.radius).fill(PDF_COLORS.accent)
  document.path('M70 62.5l7 7 13.5-14.5').stroke(PDF_COLORS.primary)
  document.restore()
}
