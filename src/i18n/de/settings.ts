import type { settings as english } from '../en/settings'

export const settings: typeof english = {
  appSection: 'App',
  securitySection: 'Sicherheit',
  helpSection: 'Hilfe',
  version: 'Siegelpost {{version}}',

  editProfile: 'Profil bearbeiten',
  editProfileLabel: 'Profil bearbeiten: {{name}}, {{email}}',
  nameHint:
    'Verknüpfte Organisationen sehen Ihren Namen. In bisherigen Nachweisen bleibt der alte stehen.',
  contactEmailHint:
    'Über Ihre Kontakt-E-Mail erinnern wir an ungelesene Briefe. Organisationen sehen sie nie.',
  signInAddress: 'Anmeldeadresse',
  profileSaved: 'Profil gespeichert',

  notifications: 'Mitteilungen',
  notificationsHint:
    'Bei geschlossener App bestimmt Ihr Gerät, wann es nach Post sieht. Das kann Stunden dauern. Bleibt ein Brief ungelesen, erhalten Sie deshalb auch eine E-Mail.',
  notificationsBlocked: 'Auf diesem Gerät nicht erlaubt',
  allowNotificationsTitle: 'Mitteilungen erlauben',
  allowNotificationsText:
    'Ihr Gerät blockiert Mitteilungen von Siegelpost. Erlauben Sie sie in den Einstellungen des Geräts.',

  language: 'Sprache',
  languageName: 'Deutsch',
  languageHint: 'Gilt auch für unsere E-Mails und für exportierte Nachweise.',

  storage: 'Speicher',
  archiveSection: 'In Ihrem Archiv',
  messageCount_zero: 'Noch keine Briefe',
  messageCount_one: 'Anhänge aus 1 Brief',
  messageCount_other: 'Anhänge aus {{count, number}} Briefen',
  storageErrorTitle: 'Die Größe ließ sich nicht laden',
  downloadsSection: 'Auf diesem Gerät',
  downloads: 'Geladene Anhänge',
  downloadsHint: 'Geöffnete Anhänge bleiben hier gespeichert und sind so auch offline lesbar.',
  removeDownloads: 'Downloads entfernen',
  removeDownloadsTitle: 'Alle Downloads entfernen?',
  removeDownloadsText:
    'Die Anhänge bleiben in Ihrem Archiv. Zum erneuten Öffnen brauchen Sie eine Verbindung.',
  downloadsRemoved: 'Downloads entfernt',

  exportArchive: 'Archiv exportieren',
  diagnostics: 'Nutzungsdaten teilen',
  diagnosticsHint:
    'Zählt, welche Funktionen genutzt werden und welche Fehler auftreten – ohne Angaben zu Ihnen oder Ihren Briefen.',

  signOut: 'Abmelden',
  signOutTitle: 'Abmelden?',
  signOutText:
    'Ihre Briefe werden von diesem Gerät entfernt und bleiben in Ihrem Archiv. Zum Anmelden brauchen Sie einen E-Mail-Code und Ihre PIN.',
  signOutAnyway: 'Trotzdem abmelden',
  unsentTitle: 'Das geht verloren',
  unsentMessages_one: '1 nicht gesendeter Brief',
  unsentMessages_other: '{{count}} nicht gesendete Briefe',
  unsentDrafts_one: '1 Entwurf',
  unsentDrafts_other: '{{count}} Entwürfe',
  unsentChanges_one: '1 nicht übertragene Änderung',
  unsentChanges_other: '{{count}} nicht übertragene Änderungen',

  deleteAccount: 'Konto löschen',
  deleteTitle: 'Ihr Konto löschen?',
  deleteText_zero:
    'Alle Verknüpfungen enden sofort. Ihr Profil und Ihr Archiv werden innerhalb von 30 Tagen endgültig gelöscht.',
  deleteText_one:
    'Alle Verknüpfungen enden sofort. Ihr Brief und Ihr Profil werden innerhalb von 30 Tagen endgültig gelöscht.',
  deleteText_other:
    'Alle Verknüpfungen enden sofort. Ihre {{count, number}} Briefe und Ihr Profil werden innerhalb von 30 Tagen endgültig gelöscht.',
  exportFirst: 'Erst Archiv exportieren',
  deleteConfirmation: 'Zur Bestätigung {{word}} eingeben',
  deleteOffline:
    'Siegelpost ist nicht erreichbar, es wurde nichts gelöscht. Bitte prüfen Sie Ihre Verbindung.',
  deleteUnconfirmed:
    'Die Verbindung brach ab, die Löschung ist nicht bestätigt. Falls sie erfolgt ist, werden Sie abgemeldet, sobald Sie online sind.',
  accountDeleted: 'Ihr Konto wurde gelöscht',
}
