import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
  PDFWorker,
  VerbosityLevel,
  version,
} from 'pdfjs-dist/legacy/build/pdf.mjs'

import type { PdfLoadFailure } from '@/platform/pdf'

import type { FakeTemporaryFiles } from '../../fakes/temporaryFiles'

/** `scripts/copyPdfjsAssets.js` fills this directory. */
const ASSETS_URL = `/pdfjs/${version}`

export type LoadedPdf = { document: PDFDocumentProxy; firstPageAspectRatio: number }

/** Aborting `signal` releases the document. */
export type PdfLoader = (
  source: { uri: string; password?: string },
  signal: AbortSignal,
) => Promise<LoadedPdf | PdfLoadFailure>

/** Starts the pdf.js worker at once, so that a PDF still opens after the browser goes offline. */
export function createPdfLoader(temporaryFiles: FakeTemporaryFiles): PdfLoader {
  GlobalWorkerOptions.workerSrc = `${ASSETS_URL}/pdf.worker.min.mjs`
  const worker = PDFWorker.create({ verbosity: VerbosityLevel.ERRORS })

  return async ({ uri, password }, signal) => {
    try {
      const { bytes } = await temporaryFiles.readFile(uri)
      signal.throwIfAborted()
      const loadingTask = getDocument({
        // pdf.js transfers the buffer to its worker, which would empty the temporary file.
        data: bytes.slice(),
        password,
        worker,
        verbosity: VerbosityLevel.ERRORS,
        cMapUrl: `${ASSETS_URL}/cmaps/`,
        iccUrl: `${ASSETS_URL}/iccs/`,
        standardFontDataUrl: `${ASSETS_URL}/standard_fonts/`,
        wasmUrl: `${ASSETS_URL}/wasm/`,
      })
      signal.addEventListener('abort', () => void loadingTask.destroy())
      const document = await loadingTask.promise
      const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 })
      return { document, firstPageAspectRatio: width / height }
    } catch (error) {
      const isPasswordError = error instanceof Error && error.name === 'PasswordException'
      return isPasswordError ? 'passwordRequired' : 'unreadable'
    }
  }
}
