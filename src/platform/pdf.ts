import type { ImageFile } from './imageEditor'

export type TextDocument = { title: string; text: string }

/** Both calls resolve to the URI of a temporary A4 PDF. */
export type PdfBuilder = {
  /** One JPEG per page, scaled to fit. */
  buildFromImages: (images: ImageFile[]) => Promise<string>
  buildFromText: (document: TextDocument) => Promise<string>
}

export type PdfLoadFailure = 'passwordRequired' | 'unreadable'

/** The view fills its parent, scrolls vertically and zooms by pinch and double tap. */
export type PdfViewProps = {
  uri: string
  password?: string
  /** Called after loading and on every page change. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void
  /** A wrong password is reported as `passwordRequired`. */
  onFailure: (failure: PdfLoadFailure) => void
  onLinkPress: (url: string) => void
}
