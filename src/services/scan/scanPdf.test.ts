import type { FakePlatform } from '../../../dev/fakes'
import { startScan } from '../../../dev/testing/scan'
import { buildScanPdf } from './scanPdf'

/** Makes an image as large in bytes as its edge times its quality, and the PDF a multiple of its images. */
function simulateSizes(
  { imageEditor, pdfBuilder, temporaryFiles }: FakePlatform,
  inflationFactor = 1,
) {
  jest.spyOn(imageEditor, 'renderJpeg').mockImplementation(async (_uri, edit) => {
    const bytes = new Uint8Array(Math.round(edit.maxEdgePixels * edit.jpegQuality))
    return { uri: temporaryFiles.addFile(bytes), width: 1, height: 1 }
  })
  jest.spyOn(pdfBuilder, 'buildFromImages').mockImplementation(async (images) => {
    let sizeBytes = 0
    for (const { uri } of images) sizeBytes += await temporaryFiles.getSizeBytes(uri)
    return temporaryFiles.addFile(new Uint8Array(sizeBytes * inflationFactor))
  })
}

test('uses the best encoding when the limit allows it', async () => {
  const { platform, listPages } = await startScan(1)
  simulateSizes(platform)

  const uri = await buildScanPdf(listPages(), 20_000, () => {})

  expect(await platform.temporaryFiles.getSizeBytes(uri)).toBe(1964)
})

test('compresses 30 pages to the size limit', async () => {
  const { platform, listPages } = await startScan(30)
  simulateSizes(platform)

  const uri = await buildScanPdf(listPages(), 20_000, () => {})

  expect(await platform.temporaryFiles.getSizeBytes(uri)).toBeLessThanOrEqual(20_000)
})

test('compresses again when the print engine doubles the size', async () => {
  const { platform, listPages } = await startScan(30)
  simulateSizes(platform, 2)

  const uri = await buildScanPdf(listPages(), 20_000, () => {})

  expect(await platform.temporaryFiles.getSizeBytes(uri)).toBeLessThanOrEqual(20_000)
})

test('applies the crop to the rotated photo', async () => {
  const { platform, session, listPages } = await startScan(1)
  const [{ id, photo }] = listPages()
  session.cropPage(id, { left: 0, top: 0, right: 0, bottom: 0.25 })
  session.rotatePage(id)
  const renderJpeg = jest.spyOn(platform.imageEditor, 'renderJpeg')

  await buildScanPdf(listPages(), 20_000, () => {})

  const expectedEdit = { rotationDegrees: 90, crop: { x: 100, y: 0, width: 300, height: 300 } }
  expect(renderJpeg).toHaveBeenCalledWith(photo.uri, expect.objectContaining(expectedEdit))
})
