import { createTransport } from 'nodemailer'

import { SECOND_MS } from '../time.ts'
import { UnavailableError } from '../unavailableError.ts'
import { RecipientRejectedError, type Mailer } from './mailer.ts'

/** Per step. A sign-in code is sent within its request, which the app abandons after 30 seconds. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS
/** RFC 3463: 5.1.1 to 5.1.3 and 5.1.10 blame the address; other 5xx codes can blame the relay. */
const BAD_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.(?:[123]|10)\b/

function throwMailError(error: Error & { command?: string; response?: string }): never {
  const isBadRecipient =
    error.command === 'RCPT TO' && BAD_RECIPIENT_PATTERN.test(error.response ?? '')
  throw isBadRecipient ? new RecipientRejectedError(error) : new UnavailableError('mail', error)
}

export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    // RFC 3834: the header suppresses out-of-office replies.
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  )
  return {
    sendMail: async ({ to, subject, text }) => {
      // A string would be parsed as an address list.
      const recipient = { name: '', address: to }
      await transport.sendMail({ to: recipient, subject, text }).catch(throwMailError)
    },
  }
}
