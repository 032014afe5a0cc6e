import { PageSizes, PDFDocument, type PDFFont, StandardFonts } from 'pdf-lib/cjs'

import type { PdfBuilder } from '@/platform/pdf'

import { addTextPages } from './pdfText'
import type { FakeTemporaryFiles } from './temporaryFiles'

function embedHelvetica(pdf: PDFDocument): Promise<PDFFont> {
  return pdf.embedFont(StandardFonts.Helvetica)
}

export function createFakePdfBuilder(
  temporaryFiles: FakeTemporaryFiles,
  embedFont = embedHelvetica,
): PdfBuilder {
  async function savePdf(pdf: PDFDocument): Promise<string> {
    // By default pdf-lib yields through setTimeout, which never fires under fake timers.
    const bytes = await pdf.save({ objectsPerTick: Infinity, useObjectStreams: false })
    return temporaryFiles.addFile(bytes, 'document.pdf')
  }

  return {
    buildFromImages: async (images) => {
      const pdf = await PDFDocument.create()
      for (const { uri } of images) {
        const { bytes } = await temporaryFiles.readFile(uri)
        const image = await pdf.embedJpg(bytes)
        const page = pdf.addPage(PageSizes.A4)
        const size = image.scaleToFit(page.getWidth(), page.getHeight())
        const x = (page.getWidth() - size.width) / 2
        const y = (page.getHeight() - size.height) / 2
        page.drawImage(image, { x, y, ...size })
      }
      return savePdf(pdf)
    },
    buildFromText: async (document) => {
      const pdf = await PDFDocument.create()
      pdf.setTitle(document.title)
      addTextPages(pdf, await embedFont(pdf), document)
      return savePdf(pdf)
    },
  }
}
