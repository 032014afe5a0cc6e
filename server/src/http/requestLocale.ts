import type { Request } from 'express'

import { LOCALES, type Locale } from '../locale.ts'

export function getRequestLocale(request: Request): Locale {
  const language = request.acceptsLanguages(...LOCALES)
  return LOCALES.find((locale) => locale === language) ?? LOCALES[0]
}
