import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import fontkit from '@pdf-lib/fontkit'
import { Asset } from 'expo-asset'

import type { PdfBuilder } from '@/platform/pdf'

import { createFakePdfBuilder } from '../../fakes/pdfBuilder'
import type { FakeTemporaryFiles } from '../../fakes/temporaryFiles'

/** Sets text in Inter, which covers Latin, Greek and Cyrillic. It loads now, for offline use. */
export async function createBrowserPdfBuilder(
  temporaryFiles: FakeTemporaryFiles,
): Promise<PdfBuilder> {
  const response = await fetch(Asset.fromModule(Inter_400Regular).uri)
  const fontBytes = await response.arrayBuffer()

  return createFakePdfBuilder(temporaryFiles, (pdf) => {
    pdf.registerFontkit(fontkit)
    // pdf-lib records no widths for contextual alternates, which misplaces the next glyph.
    return pdf.embedFont(fontBytes, { features: { calt: false } })
  })
}
