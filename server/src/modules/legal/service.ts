import fs from 'node:fs/promises'
import path from 'node:path'

import type { Locale } from '../../locale.ts'

export const LEGAL_DOCUMENT_NAMES = ['terms', 'privacy', 'imprint'] as const

type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number]

export function getLegalDocumentPath(
  directory: string,
  document: LegalDocumentName,
  locale: Locale,
): string {
  return path.join(directory, `${document}.${locale}.md`)
}

export function readLegalDocument(
  directory: string,
  document: LegalDocumentName,
  locale: Locale,
): Promise<string> {
  return fs.readFile(getLegalDocumentPath(directory, document, locale), 'utf8')
}
