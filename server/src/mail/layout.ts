import type { Locale } from '../locale.ts'

// The greeting has no name: a contact address is unverified, and a display name is free text.
const GREETINGS: Record<Locale, string> = { en: 'Hello,', de: 'Guten Tag,' }

const FOOTERS: Record<Locale, string[]> = {
  en: [
    'Kind regards\nSiegelpost',
    'This e-mail was sent automatically. We never ask for your PIN or a code by e-mail or phone.',
  ],
  de: [
    'Freundliche Grüße\nSiegelpost',
    'Diese E-Mail wurde automatisch versendet. Wir fragen Sie nie per E-Mail oder Telefon nach Ihrer PIN oder einem Code.',
  ],
}

/** Adds greeting and footer. In German, the first paragraph continues the greeting in lowercase. */
export function formatMailText(locale: Locale, paragraphs: string[]): string {
  return `${[GREETINGS[locale], ...paragraphs, ...FOOTERS[locale]].join('\n\n')}\n`
}
