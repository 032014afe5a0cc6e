/** The first entry is the default. */
export const LOCALES = ['en', 'de'] as const

export type Locale = (typeof LOCALES)[number]
