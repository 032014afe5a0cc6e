import type { Locale } from '../locale.ts'
import { formatMailText } from './layout.ts'
import type { MailContent } from './mailer.ts'

// One mail serves sign-in, PIN reset and address change: a challenge has no fixed purpose.
const TEXTS: Record<Locale, { subject: string; introduction: string; advice: string }> = {
  en: {
    subject: 'Your Siegelpost code',
    introduction: 'Enter this code in the Siegelpost app:',
    advice:
      'It is valid for 10 minutes. Do not share it with anyone. If you did not ask for a code, you can ignore this e-mail.',
  },
  de: {
    subject: 'Ihr Code für Siegelpost',
    introduction: 'bitte geben Sie diesen Code in der Siegelpost-App ein:',
    advice:
      'Er ist 10 Minuten gültig. Geben Sie ihn an niemanden weiter. Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.',
  },
}

export function formatCodeMail(locale: Locale, code: string): MailContent {
  const { subject, introduction, advice } = TEXTS[locale]
  return { subject, text: formatMailText(locale, [introduction, code, advice]) }
}
