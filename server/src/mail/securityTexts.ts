import type { Locale } from '../locale.ts'

type SecurityText = { subject: string; summary: string; advice: string }

const CONTACT_ADVICE: Record<Locale, string> = {
  en: 'contact us right away. You will find our contact details in the imprint in the app.',
  de: 'wenden Sie sich bitte sofort an uns. Unsere Kontaktdaten finden Sie im Impressum der App.',
}

export const SECURITY_TEXTS = {
  signedIn: {
    en: {
      subject: 'New sign-in to your Siegelpost mailbox',
      summary: 'A device has signed in to your mailbox.',
      advice:
        'If this was you, there is nothing to do. If not, change your PIN in the settings of the app right away, which signs out all other devices, and change the password of your e-mail account.',
    },
    de: {
      subject: 'Neue Anmeldung in Ihrem Siegelpost-Postfach',
      summary: 'ein Gerät wurde in Ihrem Postfach angemeldet.',
      advice:
        'Wenn Sie das waren, ist nichts zu tun. Andernfalls ändern Sie bitte sofort Ihre PIN in den Einstellungen der App. Dadurch werden alle anderen Geräte abgemeldet. Ändern Sie außerdem das Passwort Ihres E-Mail-Kontos.',
    },
  },
  pinChanged: {
    en: {
      subject: 'Your Siegelpost PIN was changed',
      summary: 'The PIN of your mailbox was changed, and all other devices were signed out.',
      advice: `If this was you, there is nothing to do. If not, ${CONTACT_ADVICE.en}`,
    },
    de: {
      subject: 'Ihre Siegelpost-PIN wurde geändert',
      summary: 'die PIN Ihres Postfachs wurde geändert. Alle anderen Geräte wurden abgemeldet.',
      advice: `Wenn Sie das waren, ist nichts zu tun. Andernfalls ${CONTACT_ADVICE.de}`,
    },
  },
  pinResetRequested: {
    en: {
      subject: 'Your Siegelpost PIN will be reset',
      summary:
        'A reset of your PIN was requested. For your protection it takes effect after 72 hours. You can then sign in with a code alone and choose a new PIN.',
      advice:
        'If this was not you, someone else can read your e-mail. Before the reset takes effect, open the Siegelpost app and cancel it with your PIN; signing in with your PIN also cancels it. Then change the password of your e-mail account.',
    },
    de: {
      subject: 'Ihre Siegelpost-PIN wird zurückgesetzt',
      summary:
        'das Zurücksetzen Ihrer PIN wurde angefordert. Zu Ihrem Schutz wird es erst nach 72 Stunden wirksam. Danach können Sie sich allein mit einem Code anmelden und eine neue PIN wählen.',
      advice:
        'Wenn Sie das nicht waren, kann jemand anderes Ihre E-Mails lesen. Öffnen Sie vor Ablauf der Frist die Siegelpost-App und brechen Sie das Zurücksetzen mit Ihrer PIN ab; auch eine Anmeldung mit Ihrer PIN genügt. Ändern Sie danach das Passwort Ihres E-Mail-Kontos.',
    },
  },
  pinResetCancelled: {
    en: {
      subject: 'The reset of your Siegelpost PIN was cancelled',
      summary: 'Your PIN was entered correctly, so the reset was cancelled. Your PIN stays valid.',
      advice: `If you did not request the reset, change the password of your e-mail account. If you did not enter the PIN, ${CONTACT_ADVICE.en}`,
    },
    de: {
      subject: 'Das Zurücksetzen Ihrer Siegelpost-PIN wurde abgebrochen',
      summary:
        'Ihre PIN wurde richtig eingegeben. Das Zurücksetzen ist damit abgebrochen, und Ihre PIN bleibt gültig.',
      advice: `Wenn Sie das Zurücksetzen nicht angefordert haben, ändern Sie bitte das Passwort Ihres E-Mail-Kontos. Wenn Sie die PIN nicht selbst eingegeben haben, ${CONTACT_ADVICE.de}`,
    },
  },
  pinResetCompleted: {
    en: {
      subject: 'Your Siegelpost PIN was reset',
      summary: 'Your PIN was reset, and all devices were signed out. Your letters are unchanged.',
      advice:
        'Please sign in now and choose a new PIN. Until you do, a code sent to this address is enough to open your mailbox.',
    },
    de: {
      subject: 'Ihre Siegelpost-PIN wurde zurückgesetzt',
      summary:
        'Ihre PIN wurde zurückgesetzt, und alle Geräte wurden abgemeldet. Ihre Briefe bleiben erhalten.',
      advice:
        'Bitte melden Sie sich jetzt an und wählen Sie eine neue PIN. Bis dahin genügt ein Code an diese Adresse, um Ihr Postfach zu öffnen.',
    },
  },
  emailChanged: {
    en: {
      subject: 'Your Siegelpost sign-in address was changed',
      summary: 'Your mailbox has a new sign-in address. This address no longer opens it.',
      advice: `If this was you, there is nothing to do. If not, ${CONTACT_ADVICE.en}`,
    },
    de: {
      subject: 'Ihre Anmeldeadresse bei Siegelpost wurde geändert',
      summary:
        'Ihr Postfach hat eine neue Anmeldeadresse. Mit der bisherigen Adresse lässt es sich nicht mehr öffnen.',
      advice: `Wenn Sie das waren, ist nichts zu tun. Andernfalls ${CONTACT_ADVICE.de}`,
    },
  },
} satisfies Record<string, Record<Locale, SecurityText>>
