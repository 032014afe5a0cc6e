import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

import type { Platform } from '@/platform'
import type { PdfViewProps } from '@/platform/pdf'

import type { LoadedPdf, PdfLoader } from './pdfLoader'
import { PdfPageList } from './PdfPageList'

import './pdfView.css'

export function createPdfView(loadPdf: PdfLoader): Platform['PdfView'] {
  return function PdfView({ uri, password, onFailure, ...handlers }: PdfViewProps): ReactElement {
    const [pdf, setPdf] = useState<LoadedPdf | null>(null)
    const reportFailure = useEffectEvent(onFailure)

    useEffect(() => {
      const controller = new AbortController()
      void loadPdf({ uri, password }, controller.signal).then((result) => {
        if (controller.signal.aborted) return
        if (typeof result === 'string') reportFailure(result)
        else setPdf(result)
      })
      return () => {
        controller.abort()
        setPdf(null)
      }
    }, [uri, password])

    return <div className="pdf-view">{pdf && <PdfPageList pdf={pdf} {...handlers} />}</div>
  }
}
