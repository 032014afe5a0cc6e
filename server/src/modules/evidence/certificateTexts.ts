import type { Locale } from '../../locale.ts'
import { MISSING_GLYPH } from '../../pdf/fonts.ts'
import { MANIFEST_PATH, RECEIPTS_PATH } from './layout.ts'

const en = {
  title: 'Proof of delivery',
  subtitle: 'Signed and tamper-evident',
  statusDelivered: 'Delivered',
  statusRead: 'Delivered and opened',
  sender: 'From',
  recipient: 'To',
  organizationNote: (id: string): string => `Organization ID ${id}`,
  memberNote: (reference: string): string =>
    `Self-declared name. Reference at the organization: ${reference}`,
  deliveredAt: 'Delivered',
  readAt: 'Opened no later than',
  unreadLabel: 'Opened',
  unread: 'No opening recorded when this proof was exported',
  contentHeading: 'Contents and their fingerprints (SHA-256)',
  body: 'Letter text',
  attachment: 'Attachment',
  missingGlyphNote: `${MISSING_GLYPH} stands for a character that this document cannot show. The signed receipts hold the exact text.`,
  provenHeading: 'What this proves',
  proven: [
    'Exactly this subject, text and these attachments were placed in the recipient’s mailbox at the time shown.',
    'If a time of opening is shown, the recipient’s account had opened the letter by then.',
    'Any later change to the letter or to this document is detected when the signatures are checked.',
  ],
  unprovenHeading: 'What it does not prove',
  unproven: [
    'Who the member is. The name is self-declared; the mailbox was linked with a code from the organization.',
    'That anyone read, understood or agreed to the contents.',
    'That a form required by law was met. It does not replace statutory written form (§\u00a0126\u00a0BGB).',
  ],
  verificationHeading: 'How to check it',
  verification: `Keep the whole ZIP file: this document alone is no proof. ${RECEIPTS_PATH} holds the signed receipts, and ${MANIFEST_PATH} signs every other file, including this one (JWS, Ed25519). Anyone can check them with the operator’s public keys, even without the service. Times and signatures are the operator’s own, not those of an independent body.`,
  publicKeys: 'Public keys',
  messageId: 'Letter ID',
  receiptHash: { delivered: 'Delivery receipt', read: 'Opening receipt' },
  exportedAt: (time: string): string => `Exported on ${time}`,
  page: (pageNumber: number, pageCount: number): string => `Page ${pageNumber} of ${pageCount}`,
}

const de: typeof en = {
  title: 'Zustellnachweis',
  subtitle: 'Signiert, Änderungen sind erkennbar',
  statusDelivered: 'Zugestellt',
  statusRead: 'Zugestellt und geöffnet',
  sender: 'Von',
  recipient: 'An',
  organizationNote: (id) => `Organisations-ID ${id}`,
  memberNote: (reference) => `Name selbst angegeben. Kennung bei der Organisation: ${reference}`,
  deliveredAt: 'Zugestellt',
  readAt: 'Geöffnet spätestens',
  unreadLabel: 'Geöffnet',
  unread: 'Bis zum Export dieses Nachweises nicht vermerkt',
  contentHeading: 'Inhalte und ihre Prüfsummen (SHA-256)',
  body: 'Brieftext',
  attachment: 'Anhang',
  missingGlyphNote: `${MISSING_GLYPH} steht für ein Zeichen, das dieses Dokument nicht darstellen kann. Die signierten Belege enthalten den genauen Text.`,
  provenHeading: 'Was dieser Nachweis belegt',
  proven: [
    'Genau dieser Betreff, dieser Text und diese Anhänge wurden zur genannten Zeit in das Postfach des Empfängers gelegt.',
    'Ist eine Öffnung vermerkt, wurde der Brief bis dahin im Konto des Empfängers geöffnet.',
    'Jede spätere Änderung am Brief oder an diesem Dokument fällt bei der Prüfung der Signaturen auf.',
  ],
  unprovenHeading: 'Was er nicht belegt',
  unproven: [
    'Wer das Mitglied ist. Der Name ist selbst angegeben; das Postfach wurde mit einem Code der Organisation verknüpft.',
    'Dass jemand den Inhalt gelesen, verstanden oder ihm zugestimmt hat.',
    'Dass eine gesetzliche Form gewahrt ist. Er ersetzt nicht die Schriftform (§\u00a0126\u00a0BGB).',
  ],
  verificationHeading: 'So lässt er sich prüfen',
  verification: `Bewahren Sie die ganze ZIP-Datei auf: Dieses Dokument allein ist kein Nachweis. ${RECEIPTS_PATH} enthält die signierten Belege, ${MANIFEST_PATH} signiert jede weitere Datei, auch diese (JWS, Ed25519). Mit den öffentlichen Schlüsseln des Betreibers lassen sie sich auch ohne den Dienst prüfen. Zeitangaben und Signaturen stammen vom Betreiber, nicht von einer unabhängigen Stelle.`,
  publicKeys: 'Öffentliche Schlüssel',
  messageId: 'Brief-ID',
  receiptHash: { delivered: 'Zustellbeleg', read: 'Öffnungsbeleg' },
  exportedAt: (time) => `Exportiert am ${time}`,
  page: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
}

export const CERTIFICATE_TEXTS: Record<Locale, typeof en> = { en, de }
