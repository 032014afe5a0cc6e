import QRCode from 'qrcode'

import type { PdfDocument } from './document.ts'

/** The light border that scanners need, in modules. */
const QUIET_ZONE_WIDTH = 4

/** `width` includes the quiet zone, which the caller keeps light and empty. */
export function drawQrCode(
  document: PdfDocument,
  text: string,
  { x, y, width }: { x: number; y: number; width: number },
): void {
  const { modules } = QRCode.create(text, { errorCorrectionLevel: 'M' })
  document.save().translate(x, y)
  document.scale(width / (modules.size + 2 * QUIET_ZONE_WIDTH))
  document.translate(QUIET_ZONE_WIDTH, QUIET_ZONE_WIDTH)
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex++) {
      if (modules.get(rowIndex, columnIndex)) document.rect(columnIndex, rowIndex, 1, 1)
    }
  }
  // One fill for all modules leaves no hairlines between them.
  document.fill('black').restore()
}
