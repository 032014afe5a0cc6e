import { buffer } from 'node:stream/consumers'

import { PageSizes, PDFDocument } from 'pdf-lib'
import PdfKitDocument from 'pdfkit'

export type TestFile = { fileName: string; bytes: Buffer }

type PdfOptions = { fileName?: string; pageCount?: number; sizeBytes?: number }

/** `sizeBytes` pads the PDF with trailing spaces. */
export async function createPdfFile({
  fileName = 'Brief.pdf',
  pageCount = 1,
  sizeBytes = 0,
}: PdfOptions = {}): Promise<TestFile> {
  const pdf = await PDFDocument.create()
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf.addPage(PageSizes.A4).drawText(`Seite ${pageNumber}`, { x: 70, y: 740 })
  }
  const content = await pdf.save()
  const padding = Buffer.alloc(Math.max(sizeBytes - content.length, 0), ' ')
  return { fileName, bytes: Buffer.concat([content, padding]) }
}

/** Uses PDFKit, because pdf-lib cannot encrypt. */
export async function createProtectedPdfFile(userPassword: string): Promise<TestFile> {
  const pdf = new PdfKitDocument({ size: 'A4', userPassword })
  pdf.text('Entgeltabrechnung').end()
  return { fileName: 'Entgeltabrechnung.pdf', bytes: await buffer(pdf) }
}
