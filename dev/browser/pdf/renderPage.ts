import type { PageViewport, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import type { CSSProperties } from 'react'

import { prepareCanvas } from '../canvas'

const MAX_CANVAS_EDGE_PIXELS = 6000

type Annotation = { url?: string; rect: number[] }
type Corners = [x1: number, y1: number, x2: number, y2: number]

export type RenderedPage = {
  canvas: HTMLCanvasElement
  aspectRatio: number
  links: { url: string; bounds: CSSProperties }[]
}

function computeRelativeBounds(rect: number[], viewport: PageViewport): CSSProperties {
  const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rect) as Corners
  return {
    left: `${(100 * Math.min(x1, x2)) / viewport.width}%`,
    top: `${(100 * Math.min(y1, y2)) / viewport.height}%`,
    width: `${(100 * Math.abs(x2 - x1)) / viewport.width}%`,
    height: `${(100 * Math.abs(y2 - y1)) / viewport.height}%`,
  }
}

/** Renders a page, form values included, at `cssWidth` times the device pixel ratio. */
export async function renderPage(
  page: PDFPageProxy,
  cssWidth: number,
  signal: AbortSignal,
): Promise<RenderedPage> {
  const annotations = (await page.getAnnotations()) as Annotation[]
  signal.throwIfAborted()

  const { width, height } = page.getViewport({ scale: 1 })
  const maxScale = MAX_CANVAS_EDGE_PIXELS / Math.max(width, height)
  const scale = Math.min(maxScale, (cssWidth * window.devicePixelRatio) / width)
  const viewport = page.getViewport({ scale })
  const { canvas } = prepareCanvas({
    width: Math.round(viewport.width),
    height: Math.round(viewport.height),
  })
  const renderTask = page.render({ canvas, viewport })
  signal.addEventListener('abort', () => renderTask.cancel())
  await renderTask.promise

  const links = annotations.flatMap(({ url, rect }) =>
    url ? [{ url, bounds: computeRelativeBounds(rect, viewport) }] : [],
  )
  return { canvas, aspectRatio: width / height, links }
}
