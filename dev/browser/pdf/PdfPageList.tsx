import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

import type { PdfViewProps } from '@/platform/pdf'

import type { LoadedPdf } from './pdfLoader'
import { PdfPage } from './PdfPage'
import { attachZoomGestures } from './zoomGestures'

type Props = Pick<PdfViewProps, 'onPageChange' | 'onLinkPress'> & { pdf: LoadedPdf }

/**
 * Finds the page under a line that moves from the top of the viewport to its bottom as the list
 * scrolls, so that a short first or last page is reached too.
 */
function findCurrentPageNumber(scroller: HTMLElement): number {
  const { scrollTop, scrollHeight, clientHeight } = scroller
  const lineOffset = (scrollTop / Math.max(1, scrollHeight - clientHeight)) * scrollHeight
  const pages = Array.from(scroller.querySelectorAll<HTMLElement>('.pdf-page'))
  return Math.max(1, pages.filter((page) => page.offsetTop <= lineOffset).length)
}

/** The scrolling, zoomable list of a document's pages. */
export function PdfPageList({ pdf, onPageChange, onLinkPress }: Props): ReactElement {
  const [pageNumber, setPageNumber] = useState(1)
  const pageCount = pdf.document.numPages
  const reportPageChange = useEffectEvent(onPageChange)

  useEffect(() => {
    reportPageChange(pageNumber, pageCount)
  }, [pageNumber, pageCount])

  return (
    <div
      ref={attachZoomGestures}
      className="pdf-scroller"
      role="region"
      aria-label="PDF"
      tabIndex={0}
      onScroll={(event) => setPageNumber(findCurrentPageNumber(event.currentTarget))}
    >
      <div className="pdf-pages">
        {Array.from({ length: pageCount }, (_, index) => (
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} onLinkPress={onLinkPress} />
        ))}
      </div>
    </div>
  )
}
