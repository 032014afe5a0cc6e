// Prints the HTML that the phone hands to expo-print. Android prints with the same engine.

import { expect, test } from '@playwright/test'
import { PDFDocument } from 'pdf-lib'

import {
  A4_HEIGHT_POINTS,
  A4_WIDTH_POINTS,
  buildImageLayout,
  buildTextLayout,
} from '../src/platform/native/printLayout'

const POINTS_PER_INCH = 72
const IMAGE_SIZES = {
  portrait: { width: 1414, height: 2000 },
  landscape: { width: 2000, height: 1414 },
  narrow: { width: 400, height: 2000 },
}

function createBase64Jpeg(page, size) {
  return page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    const context = canvas.getContext('2d')
    context.fillStyle = 'lightgray'
    context.fillRect(0, 0, width, height)
    return canvas.toDataURL('image/jpeg').split(',')[1]
  }, size)
}

async function printPdf(page, layout) {
  await page.setContent(layout.html)
  return page.pdf({
    width: `${A4_WIDTH_POINTS / POINTS_PER_INCH}in`,
    height: `${A4_HEIGHT_POINTS / POINTS_PER_INCH}in`,
  })
}

async function printPages(page, layout) {
  const pdf = await PDFDocument.load(await printPdf(page, layout))
  return pdf.getPages()
}

for (const [shape, size] of Object.entries(IMAGE_SIZES)) {
  for (const imageCount of [1, 2, 30]) {
    test(`prints one page for each of ${imageCount} ${shape} images`, async ({ page }) => {
      const jpeg = await createBase64Jpeg(page, size)

      const pages = await printPages(page, buildImageLayout(Array(imageCount).fill(jpeg)))

      expect(pages.length).toBe(imageCount)
    })
  }
}

test('embeds a JPEG without encoding it again', async ({ page }) => {
  const jpeg = await createBase64Jpeg(page, IMAGE_SIZES.portrait)

  const pdfBytes = await printPdf(page, buildImageLayout([jpeg]))

  expect(pdfBytes.includes(Buffer.from(jpeg, 'base64'))).toBe(true)
})

test('prints on A4', async ({ page }) => {
  const [firstPage] = await printPages(page, buildTextLayout({ title: 'Notiz', text: 'Hallo' }))

  expect(Math.abs(firstPage.getWidth() - 595)).toBeLessThan(2)
  expect(Math.abs(firstPage.getHeight() - 842)).toBeLessThan(2)
})

test('adds no page for trailing line breaks', async ({ page }) => {
  const layout = buildTextLayout({ title: 'Notiz', text: `Hallo${'\n'.repeat(100)}` })

  expect((await printPages(page, layout)).length).toBe(1)
})

test('continues a long text on a second page', async ({ page }) => {
  const layout = buildTextLayout({ title: 'Notiz', text: 'Zeile\n'.repeat(60) })

  expect((await printPages(page, layout)).length).toBe(2)
})

test('shows markup and line breaks as typed', async ({ page }) => {
  const title = '</h1><b>Größe</b> &amp; Şahin'
  const text = '<script>document.body.remove()</script>\n\n  "Łukasz" $& Привет'

  await page.setContent(buildTextLayout({ title, text }).html)

  expect(await page.locator('h1').innerText()).toBe(title)
  expect(await page.locator('p').innerText()).toBe(text)
})

test('wraps words that are longer than a line', async ({ page }) => {
  await page.setContent(buildTextLayout({ title: 'W'.repeat(150), text: 'W'.repeat(2000) }).html)

  const overflowPixels = await page.evaluate(
    () => document.body.scrollWidth - document.body.clientWidth,
  )

  expect(overflowPixels).toBe(0)
})
