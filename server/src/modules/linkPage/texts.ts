import type { Locale } from '../../locale.ts'

const en = {
  title: 'Your invitation to Siegelpost',
  tagline: 'Letters from your employer, insurer and club, in one safe mailbox.',
  codeLabel: 'Your invitation code',
  codeHint: 'It works once. Please keep it to yourself.',
  missingCode: 'You will find the code on your invitation. Enter it in the app.',
  steps: [
    { title: 'Install Siegelpost', detail: 'The app is available for iPhone and Android.' },
    { title: 'Sign in', detail: 'Your private e-mail address creates your mailbox.' },
    { title: 'Link the organization', detail: 'Tap the button, or enter the code in the app.' },
  ],
  openApp: 'Open in the app',
}

const de: typeof en = {
  title: 'Ihre Einladung zu Siegelpost',
  tagline: 'Briefe von Arbeitgeber, Versicherung und Verein in einem sicheren Postfach.',
  codeLabel: 'Ihr Einladungscode',
  codeHint: 'Er gilt einmal. Bitte geben Sie ihn nicht weiter.',
  missingCode: 'Sie finden den Code auf Ihrer Einladung. Geben Sie ihn in der App ein.',
  steps: [
    { title: 'Siegelpost installieren', detail: 'Die App gibt es für iPhone und Android.' },
    { title: 'Anmelden', detail: 'Am besten mit Ihrer privaten E-Mail-Adresse.' },
    { title: 'Organisation verknüpfen', detail: 'Unten tippen oder den Code in der App eingeben.' },
  ],
  openApp: 'In der App öffnen',
}

/** These are inserted as HTML. */
export const LINK_PAGE_TEXTS: Record<Locale, typeof en> = { en, de }
