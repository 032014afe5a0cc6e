import type { Mail, Mailer } from '../src/mail/mailer.ts'

export type FakeMailer = Mailer & { sentMails: Mail[] }

/** Keeps every mail in memory instead of sending it. */
export function createFakeMailer(onMail?: (mail: Mail) => void): FakeMailer {
  const sentMails: Mail[] = []
  return {
    sentMails,
    sendMail: (mail) => {
      sentMails.push(mail)
      onMail?.(mail)
      return Promise.resolve()
    },
  }
}
