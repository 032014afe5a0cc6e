import { PAGE_ENCODINGS } from '@/config/scanPolicy'
import { getPlatform } from '@/platform'
import type { ImageEdit, ImageFile } from '@/platform/imageEditor'

import { getCropRectangle, rotateSize } from './geometry'
import { removeImages, type ScanPage } from './scanSession'

/** Leaves room for the PDF's own structure. */
const IMAGE_BUDGET_FRACTION = 0.95
const MAX_BUILD_COUNT = 3

/** Receives the index of the page that is being encoded. */
export type PageListener = (pageIndex: number) => void

type EncodedPage = ImageFile & { sizeBytes: number }
type BuiltPdf = { uri: string; sizeBytes: number; imageBytes: number }

async function renderPage(page: ScanPage, encoding: ImageEdit): Promise<EncodedPage> {
  const { imageEditor, temporaryFiles } = getPlatform()
  const { photo, rotationDegrees, cropInsets } = page
  const crop = getCropRectangle(cropInsets, rotateSize(photo, rotationDegrees))
  const image = await imageEditor.renderJpeg(photo.uri, { ...encoding, rotationDegrees, crop })
  return { ...image, sizeBytes: await temporaryFiles.getSizeBytes(image.uri) }
}

/** Returns the best encoding within `budgetBytes`, or else the smallest. */
async function encodePage(page: ScanPage, budgetBytes: number): Promise<EncodedPage> {
  const [bestEncoding, ...smallerEncodings] = PAGE_ENCODINGS
  let image = await renderPage(page, bestEncoding)
  for (const encoding of smallerEncodings) {
    if (image.sizeBytes <= budgetBytes) break
    removeImages([image])
    image = await renderPage(page, encoding)
  }
  return image
}

async function buildPdf(
  pages: ScanPage[],
  budgetBytes: number,
  onPage: PageListener,
): Promise<BuiltPdf> {
  const { pdfBuilder, temporaryFiles } = getPlatform()
  const images: ImageFile[] = []
  let imageBytes = 0
  try {
    for (const [index, page] of pages.entries()) {
      onPage(index)
      const remainingBytes = budgetBytes * IMAGE_BUDGET_FRACTION - imageBytes
      const image = await encodePage(page, remainingBytes / (pages.length - index))
      images.push(image)
      imageBytes += image.sizeBytes
    }
    const uri = await pdfBuilder.buildFromImages(images)
    return { uri, imageBytes, sizeBytes: await temporaryFiles.getSizeBytes(uri) }
  } finally {
    removeImages(images)
  }
}

/**
 * Resolves to the URI of a temporary A4 PDF. It exceeds `maxSizeBytes` only when no legible
 * encoding fits. The pages' own files stay.
 */
export async function buildScanPdf(
  pages: ScanPage[],
  maxSizeBytes: number,
  onPage: PageListener,
): Promise<string> {
  let pdf = await buildPdf(pages, maxSizeBytes, onPage)
  // The system's print engine can encode the images again, at a larger size.
  for (let buildCount = 1; buildCount < MAX_BUILD_COUNT; buildCount += 1) {
    const isInflated = pdf.sizeBytes > maxSizeBytes && pdf.imageBytes <= maxSizeBytes
    if (!isInflated) break
    await getPlatform().temporaryFiles.removeFile(pdf.uri)
    const inflationFactor = pdf.sizeBytes / pdf.imageBytes
    pdf = await buildPdf(pages, maxSizeBytes / inflationFactor, onPage)
  }
  return pdf.uri
}
