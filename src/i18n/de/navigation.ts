import type { navigation as english } from '../en/navigation'

export const navigation: typeof english = {
  inbox: 'Posteingang',
  sent: 'Gesendet',
  archive: 'Archiv',
  organizations: 'Organisationen',
  inboxWithUnread: 'Posteingang, {{count}} ungelesen',
  sentWithUnsent: 'Gesendet, {{count}} noch nicht gesendet',
  offline: 'Offline',
  offlineSinceTime: 'Offline · Stand von {{time}} Uhr',
  offlineSinceDate: 'Offline · Stand vom {{date}}, {{time}} Uhr',
  discardTitle: 'Eingaben verwerfen?',
  discardText: 'Sie wurden noch nicht gespeichert.',
  keepEditing: 'Weiter bearbeiten',
}
