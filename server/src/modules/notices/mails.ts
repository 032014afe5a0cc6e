import type { Locale } from '../../locale.ts'
import { formatMailText } from '../../mail/layout.ts'
import type { Mail } from '../../mail/mailer.ts'

type NoticeText = { subject: string; paragraphs: string[] }

// The texts take no parameters, so no sender, subject or content can reach an e-mail.
const NOTICE_TEXTS = {
  unreadNotice: {
    en: {
      subject: 'New mail in your Siegelpost mailbox',
      paragraphs: ['You have new mail. Open the Siegelpost app to read it.'],
    },
    de: {
      subject: 'Neue Post in Ihrem Siegelpost-Postfach',
      paragraphs: ['Sie haben neue Post. Öffnen Sie die Siegelpost-App, um sie zu lesen.'],
    },
  },
  unreadReminder: {
    en: {
      subject: 'Reminder: unread mail in your Siegelpost mailbox',
      paragraphs: [
        'Mail has been waiting in your mailbox for a week. It may contain a deadline, so please open the Siegelpost app and read it.',
      ],
    },
    de: {
      subject: 'Erinnerung: ungelesene Post in Ihrem Siegelpost-Postfach',
      paragraphs: [
        'in Ihrem Postfach wartet seit einer Woche Post. Sie kann eine Frist enthalten. Bitte öffnen Sie die Siegelpost-App, um sie zu lesen.',
      ],
    },
  },
  replyReminder: {
    en: {
      subject: 'Reminder: your reply is due soon',
      paragraphs: [
        'A letter in your mailbox asks for a reply within the next three days.',
        'Open the Siegelpost app to answer it or to mark it as done.',
      ],
    },
    de: {
      subject: 'Erinnerung: Ihre Antwort ist bald fällig',
      paragraphs: [
        'zu einem Brief in Ihrem Postfach wird in den nächsten drei Tagen eine Antwort erwartet.',
        'Öffnen Sie die Siegelpost-App, um ihn zu beantworten oder als erledigt zu markieren.',
      ],
    },
  },
  organizationNotice: {
    en: {
      subject: 'Unread mail for your organization at Siegelpost',
      paragraphs: [
        'Mail from your members is waiting to be read. Please collect it with the software that connects your organization to Siegelpost.',
        'You will receive this notice daily until all of it is marked as read.',
      ],
    },
    de: {
      subject: 'Ungelesene Post für Ihre Organisation bei Siegelpost',
      paragraphs: [
        'für Ihre Organisation liegt ungelesene Post bereit. Bitte rufen Sie sie mit der Software ab, die Ihre Organisation mit Siegelpost verbindet.',
        'Sie erhalten diesen Hinweis täglich, bis alles als gelesen markiert ist.',
      ],
    },
  },
} satisfies Record<string, Record<Locale, NoticeText>>

export type NoticeKind = keyof typeof NOTICE_TEXTS

export function createNoticeMail(
  kind: NoticeKind,
  { contactEmail, locale }: { contactEmail: string; locale: Locale },
): Mail {
  const { subject, paragraphs } = NOTICE_TEXTS[kind][locale]
  return { to: contactEmail, subject, text: formatMailText(locale, paragraphs) }
}
