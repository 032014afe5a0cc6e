import { printToFileAsync } from 'expo-print'

import type { PdfBuilder } from '../pdf'
import {
  A4_HEIGHT_POINTS,
  A4_WIDTH_POINTS,
  buildImageLayout,
  buildTextLayout,
  type PrintLayout,
} from './printLayout'
import { temporaryFiles } from './temporaryFiles'

async function printPdf({ html, marginPoints }: PrintLayout): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: A4_WIDTH_POINTS,
    height: A4_HEIGHT_POINTS,
    margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
    // Android's WebView would otherwise apply the system's font scale.
    textZoom: 100,
  })
  return uri
}

export const pdfBuilder: PdfBuilder = {
  async buildFromImages(images) {
    const base64Jpegs = await Promise.all(images.map(({ uri }) => temporaryFiles.readBase64(uri)))
    return printPdf(buildImageLayout(base64Jpegs))
  },
  buildFromText: (textDocument) => printPdf(buildTextLayout(textDocument)),
}
