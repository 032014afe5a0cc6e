import { ParseSpeeds, PDFDocument } from 'pdf-lib/cjs'
import { useEffect, useEffectEvent } from 'react'

import type { Platform } from '@/platform'
import type { PdfLoadFailure, PdfViewProps } from '@/platform/pdf'

import { createEmitter } from './emitter'
import type { FakeTemporaryFiles } from './temporaryFiles'

export type PdfViewControls = {
  /** Makes every PDF that is opened from now on require `password`. */
  setPdfPassword: (password: string) => void
  pressPdfLink: (url: string) => void
}

/** Creates a PDF view that draws nothing, but parses the file and reports its page count. */
export function createFakePdfView(temporaryFiles: FakeTemporaryFiles): {
  PdfView: Platform['PdfView']
  pdfViewControls: PdfViewControls
} {
  const linkPresses = createEmitter<string>()
  let requiredPassword: string | undefined

  async function countPages(uri: string, password?: string): Promise<number | PdfLoadFailure> {
    if (requiredPassword && password !== requiredPassword) return 'passwordRequired'
    try {
      const { bytes } = await temporaryFiles.readFile(uri)
      const pdf = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest })
      return pdf.getPageCount()
    } catch {
      return 'unreadable'
    }
  }

  function FakePdfView({ uri, password, ...handlers }: PdfViewProps): null {
    const reportLinkPress = useEffectEvent(handlers.onLinkPress)
    const reportResult = useEffectEvent((result: number | PdfLoadFailure) => {
      if (typeof result === 'number') handlers.onPageChange(1, result)
      else handlers.onFailure(result)
    })

    useEffect(() => linkPresses.subscribe((url) => reportLinkPress(url)), [])
    useEffect(() => {
      void countPages(uri, password).then((result) => reportResult(result))
    }, [uri, password])

    return null
  }

  return {
    PdfView: FakePdfView,
    pdfViewControls: {
      setPdfPassword: (password) => {
        requiredPassword = password
      },
      pressPdfLink: linkPresses.emit,
    },
  }
}
