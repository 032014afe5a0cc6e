import { createCanvas } from '@napi-rs/canvas'
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'

const MM_PER_POINT = 25.4 / 72

function openPdf(bytes: Buffer) {
  return getDocument({ data: new Uint8Array(bytes) }).promise
}

/** Returns each page's text, and its runs with their edges in millimetres from the top left. */
export async function readPdfPages(bytes: Buffer) {
  const pdf = await openPdf(bytes)
  const pages = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber)
    const { items } = await page.getTextContent()
    const [, , pageWidth, pageHeight] = page.view
    const runs = items
      .filter((item) => 'str' in item)
      .filter(({ str }) => str.trim())
      .map(({ str, width, height, transform: [, , , , x, y] }) => ({
        text: str,
        leftMm: x * MM_PER_POINT,
        rightMm: (x + width) * MM_PER_POINT,
        topMm: (pageHeight - y - height) * MM_PER_POINT,
        bottomMm: (pageHeight - y) * MM_PER_POINT,
      }))
    const sizeMm = [pageWidth, pageHeight].map((length) => Math.round(length * MM_PER_POINT))
    pages.push({ sizeMm, runs, text: runs.map(({ text }) => text).join(' ') })
  }
  return pages
}

export async function readPdfText(bytes: Buffer) {
  const pages = await readPdfPages(bytes)
  return pages.map(({ text }) => text).join(' ')
}

/** Returns the page's pixels at 144 dpi. */
export async function renderPdfPage(bytes: Buffer, pageNumber: number) {
  const pdf = await openPdf(bytes)
  const page = await pdf.getPage(pageNumber)
  const viewport = page.getViewport({ scale: 2 })
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height))
  await page.render({ canvas, viewport }).promise
  return canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
}
