import type { auth as english } from '../en/auth'

export const auth: typeof english = {
  tagline: 'Post von Arbeitgeber, Versicherung und Verein in einem sicheren Postfach.',
  proofTitle: 'Nachweis für jeden Brief',
  proofText: 'Zustellung und Öffnen sind belegt',
  scanTitle: 'Scannen und antworten',
  scanText: 'Unterlagen im Nu zurückschicken',
  archiveTitle: 'Ihr persönliches Archiv',
  archiveText: 'Verschlüsselt in Deutschland gespeichert',
  signIn: 'Anmelden',
  newMemberHint: 'Neu hier? Mit der Anmeldung entsteht Ihr Postfach.',
  expiredTitle: 'Ihre Sitzung ist abgelaufen',
  expiredText:
    'Nicht gesendete Briefe bleiben auf diesem Gerät und werden nach der Anmeldung verschickt.',

  emailTitle: 'Wie lautet Ihre E‑Mail‑Adresse?',
  emailText: 'Wir schicken Ihnen einen Code zur Anmeldung.',
  emailLabel: 'E-Mail-Adresse',
  emailHint: 'Nehmen Sie eine private Adresse. Eine dienstliche endet mit dem Arbeitsverhältnis.',
  invalidEmail: 'Geben Sie eine Adresse wie name@beispiel.de ein.',
  undeliverableEmail: 'An diese Adresse lässt sich keine E-Mail senden. Bitte prüfen Sie sie.',
  sendCode: 'Code senden',

  codeTitle: 'Prüfen Sie Ihre E‑Mails',
  codeText: 'Ihr 6-stelliger Code ging an',
  codeLabel: '6-stelliger Code',
  resendCountdown: 'Neuen Code senden in {{time}}',
  resendCode: 'Neuen Code senden',
  codeResent: 'Neuer Code gesendet. Es gilt der aus der neuesten E-Mail.',
  codeExpired: 'Ihr Code ist abgelaufen. Bitte fordern Sie einen neuen an.',
  useDifferentEmail: 'Andere Adresse verwenden',

  pinTitle: 'Geben Sie Ihre PIN ein',
  pinText: 'Die sechs Ziffern, die Sie für Ihr Postfach gewählt haben.',
  forgotPin: 'PIN vergessen?',
  resetText:
    'Das Zurücksetzen dauert 72 Stunden, damit Sie es stoppen können, falls jemand anderes es anfordert. Ihre Briefe bleiben erhalten.',
  startReset: 'PIN zurücksetzen',
  resetPendingTitle: 'Ihre PIN wird zurückgesetzt',
  resetPendingText:
    'Ab {{time}} Uhr können Sie sich mit einem Code anmelden und eine neue PIN wählen.',
}
