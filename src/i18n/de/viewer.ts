import type { viewer as english } from '../en/viewer'

export const viewer: typeof english = {
  title: 'Anhang',
  verified: 'Geprüft',
  verifiedText: 'Geprüft · seit dem Versand unverändert',
  altered: 'Verändert',
  alteredText: 'Diese Datei weicht von der gesendeten ab.',
  downloadAgain: 'Erneut herunterladen',
  page: 'Seite {{pageNumber, number}} von {{pageCount, number}}',

  downloading: 'Wird geladen',
  progress: '{{completed}} von {{total}}',
  notDownloaded: 'Nicht heruntergeladen',
  notDownloadedText:
    'Diese Datei ist noch nicht auf Ihrem Gerät. Sie öffnet sich, sobald Sie online sind.',
  downloadFailedTitle: 'Der Download ist fehlgeschlagen',

  openFailedTitle: 'Die Datei ließ sich nicht öffnen',
  openFailedText: 'Prüfen Sie, ob auf Ihrem Gerät Speicher frei ist, und versuchen Sie es erneut.',
  unreadableTitle: 'Diese Datei lässt sich nicht anzeigen',
  unreadableText:
    'Sie ist unvollständig oder beschädigt. Vielleicht kann eine andere App sie öffnen.',
  shareFile: 'Datei teilen',

  protectedTitle: 'Dieses PDF hat ein Passwort',
  protectedText:
    'Das Passwort wurde beim Erstellen der Datei festgelegt. Es ist nicht Ihre Siegelpost-PIN.',
  enterPassword: 'Passwort eingeben',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  wrongPassword: 'Das Passwort stimmt nicht.',
  open: 'Öffnen',

  links: {
    website: { title: 'Diese Website öffnen?', confirm: 'Im Browser öffnen' },
    email: { title: 'An diese Adresse schreiben?', confirm: 'E-Mail-App öffnen' },
    phone: { title: 'Diese Nummer anrufen?', confirm: 'Anrufen' },
  },
  linkText: 'Sie verlassen Siegelpost. Geben Sie Ihre PIN oder einen Anmeldecode niemals weiter.',
  unsupportedLink: 'Links dieser Art öffnet Siegelpost nicht.',
}
