import { type ReactElement, useEffect, useRef, useState } from 'react'

import type { LoadedPdf } from './pdfLoader'
import { type RenderedPage, renderPage } from './renderPage'
import { useVisibleWidth } from './useVisibleWidth'

type Props = { pdf: LoadedPdf; pageNumber: number; onLinkPress: (url: string) => void }

/** One page, which holds a canvas only while it is near the viewport. */
export function PdfPage({ pdf, pageNumber, onLinkPress }: Props): ReactElement {
  const canvasHostRef = useRef<HTMLDivElement>(null)
  const visibleWidth = useVisibleWidth(canvasHostRef)
  const [{ aspectRatio, links }, setLayout] = useState<Omit<RenderedPage, 'canvas'>>({
    aspectRatio: pdf.firstPageAspectRatio,
    links: [],
  })

  useEffect(() => {
    if (visibleWidth === 0) {
      canvasHostRef.current?.replaceChildren()
      return
    }
    const controller = new AbortController()
    pdf.document
      .getPage(pageNumber)
      .then((page) => renderPage(page, visibleWidth, controller.signal))
      .then(({ canvas, ...layout }) => {
        canvasHostRef.current?.replaceChildren(canvas)
        setLayout(layout)
      })
      .catch((error: unknown) => {
        if (!controller.signal.aborted) console.warn(`Cannot render page ${pageNumber}`, error)
      })
    return () => controller.abort()
  }, [pdf, pageNumber, visibleWidth])

  return (
    <div className="pdf-page" data-testid={`pdf-page-${pageNumber}`} style={{ aspectRatio }}>
      <div ref={canvasHostRef} className="pdf-canvas" />
      {links.map(({ url, bounds }, index) => (
        <button
          key={index}
          role="link"
          aria-label={url}
          style={bounds}
          onClick={() => onLinkPress(url)}
        />
      ))}
    </div>
  )
}
