import { PageSizes, PDFDocument } from 'pdf-lib'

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
