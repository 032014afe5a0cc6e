import type { Locale } from '../locale.ts'
import { formatMailText } from './layout.ts'
import type { MailContent } from './mailer.ts'
import { SECURITY_TEXTS } from './securityTexts.ts'

export type SecurityEvent = {
  type: keyof typeof SECURITY_TEXTS
  /** Stated in the mail, which an outage can delay. */
  occurredAt: Date
  effectiveAt?: Date
  deviceName?: string
}

const LABELS: Record<Locale, { occurredAt: string; effectiveAt: string; deviceName: string }> = {
  en: { occurredAt: 'Time', effectiveAt: 'Takes effect', deviceName: 'Device' },
  de: { occurredAt: 'Zeitpunkt', effectiveAt: 'Wirksam ab', deviceName: 'Gerät' },
}
const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' }
const TIME_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZone: 'Europe/Berlin',
  timeZoneName: 'short',
}
/** Characters with which a device name could start a new line or reorder the text around it. */
const LAYOUT_CHARACTERS_PATTERN = /[\s\p{Control}\p{Bidi_Control}]+/gu

function formatDetails(locale: Locale, event: SecurityEvent): string {
  const labels = LABELS[locale]
  const formatTime = (time: Date): string => time.toLocaleString(LANGUAGE_TAGS[locale], TIME_FORMAT)
  const lines = [`${labels.occurredAt}: ${formatTime(event.occurredAt)}`]
  if (event.effectiveAt) lines.push(`${labels.effectiveAt}: ${formatTime(event.effectiveAt)}`)
  if (event.deviceName) {
    lines.push(`${labels.deviceName}: ${event.deviceName.replace(LAYOUT_CHARACTERS_PATTERN, ' ')}`)
  }
  return lines.join('\n')
}

export function formatSecurityMail(locale: Locale, event: SecurityEvent): MailContent {
  const { subject, summary, advice } = SECURITY_TEXTS[event.type][locale]
  return { subject, text: formatMailText(locale, [summary, formatDetails(locale, event), advice]) }
}
