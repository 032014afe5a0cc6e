import type { Locale } from '../../locale.ts'

const en = {
  title: 'Invitation to Siegelpost',
  date: 'Date',
  memberReference: 'Our reference',
  heading: 'Receive our letters on your phone',
  introduction:
    'Hello,\nWe invite you to Siegelpost, the secure mailbox for your phone. You can read our letters there, send documents back and keep everything in your personal archive. Each letter comes with a signed, tamper-evident proof of delivery.',
  codeLabel: 'Your personal invitation code',
  expiry: (time: string): string => `Works once. Valid until ${time} (German time).`,
  steps: [
    {
      title: 'Install the app',
      text: 'Install Siegelpost on your phone and sign in with your e\u2011mail address.',
    },
    {
      title: 'Scan the code',
      text: 'In the app, tap “Link organization”. Scan the QR code or type the code.',
    },
    { title: 'Confirm', text: 'Check that the app shows our name, and confirm. That’s all.' },
  ],
  warningHeading: 'Keep this code to yourself.',
  warning:
    'Whoever uses it receives the letters that we address to you. If it has expired or does not work, please contact us for a new one. You can unlink in the app at any time and keep your letters.',
  closing: 'Kind regards',
  tagline: 'Your secure mailbox',
}

const de: typeof en = {
  title: 'Einladung zu Siegelpost',
  date: 'Datum',
  memberReference: 'Unser Zeichen',
  heading: 'Erhalten Sie unsere Briefe auf Ihrem Smartphone',
  introduction:
    'Guten Tag,\nwir laden Sie zu Siegelpost ein, dem sicheren Postfach für Ihr Smartphone. Dort lesen Sie unsere Briefe, senden Dokumente zurück und bewahren alles in Ihrem persönlichen Archiv auf. Zu jedem Brief gibt es einen signierten Zustellnachweis.',
  codeLabel: 'Ihr persönlicher Einladungscode',
  expiry: (time) => `Einmal verwendbar. Gültig bis ${time} Uhr.`,
  steps: [
    {
      title: 'App installieren',
      text: 'Installieren Sie Siegelpost und melden Sie sich mit Ihrer E\u2011Mail\u2011Adresse an.',
    },
    {
      title: 'Code scannen',
      text: 'Tippen Sie auf „Organisation verknüpfen“. Scannen Sie den Code oder geben Sie ihn ein.',
    },
    {
      title: 'Bestätigen',
      text: 'Prüfen Sie, ob die App unseren Namen anzeigt, und bestätigen Sie. Das ist alles.',
    },
  ],
  warningHeading: 'Geben Sie diesen Code nicht weiter.',
  warning:
    'Wer ihn einlöst, erhält die Briefe, die wir an Sie richten. Ist er abgelaufen oder funktioniert er nicht, erhalten Sie bei uns einen neuen. Sie können die Verknüpfung jederzeit in der App aufheben und behalten Ihre Briefe.',
  closing: 'Mit freundlichen Grüßen',
  tagline: 'Ihr sicheres Postfach',
}

export const INVITATION_TEXTS: Record<Locale, typeof en> = { en, de }
