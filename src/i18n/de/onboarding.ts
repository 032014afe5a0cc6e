import type { onboarding as english } from '../en/onboarding'

export const onboarding: typeof english = {
  title: 'Ihr Postfach',
  profileTitle: 'Wie heißen Sie?',
  profileText: 'Diesen Namen sehen Organisationen, die Sie verknüpfen.',
  displayName: 'Anzeigename',
  contactEmail: 'Kontakt-E-Mail',
  nameRequired: 'Bitte geben Sie Ihren Namen ein.',
  nameTooLong: 'Höchstens {{limit}} Zeichen sind möglich.',
  consent:
    'Ich akzeptiere die <terms>Nutzungsbedingungen</terms> und habe die <privacy>Datenschutzerklärung</privacy> gelesen.',
  consentLabel: 'Ich akzeptiere die Nutzungsbedingungen und habe die Datenschutzerklärung gelesen.',
  consentRequired: 'Bitte stimmen Sie zu, um fortzufahren.',
  newMailboxHint:
    'Für {{email}} wird ein neues Postfach angelegt. Sie haben schon eines unter einer anderen Adresse?',

  pinTitle: 'Wählen Sie eine PIN',
  pinAlreadySet: 'Ihre zuvor gewählte PIN wurde doch gespeichert. Bitte geben Sie diese ein.',

  notificationsTitle: 'Keinen Brief verpassen',
  notificationsText:
    'Eine Mitteilung nennt nur den Absender, nie Betreff oder Inhalt. Sie können das in den Einstellungen ändern.',
  enableNotifications: 'Mitteilungen erlauben',
  skipNotifications: 'Jetzt nicht',
}
