import type { inbox as english } from '../en/inbox'

export const inbox: typeof english = {
  thisWeek: 'Diese Woche',
  direction: { inbound: 'Von {{name}}', outbound: 'An {{name}}' },
  attachmentCount_one: '1 Anhang',
  attachmentCount_other: '{{count}} Anhänge',
  replyBy: 'Antwort bis {{date}}',
  replyByDetailed_one: 'Antwort bis {{date}} · noch 1 Tag',
  replyByDetailed_other: 'Antwort bis {{date}} · noch {{count}} Tage',
  replyToday: 'Antwort heute fällig',
  replyOverdue: 'Überfällig · Frist war am {{date}}',
  replied: 'Beantwortet',
  sent: 'Gesendet',
  delivered: 'Zugestellt',
  read: 'Gelesen',

  all: 'Alle',
  unread: 'Ungelesen',
  needsReply: 'Zu beantworten',
  labelWithCount: '{{label}} · {{total, number}}',
  organization: 'Organisation',
  organizationFilter: 'Organisation: {{name}}',
  organizationTitle: 'Nach Organisation filtern',
  allOrganizations: 'Alle Organisationen',
  showAll: 'Alle Briefe anzeigen',

  syncTitle: 'Ihre Briefe werden geladen',
  syncProgress: '{{loaded, number}} von {{total, number}}',
  offlineTitle: 'Sie sind offline',
  offlineText: 'Ihre Briefe erscheinen, sobald Sie wieder online sind.',
  failedTitle: 'Ihre Briefe konnten nicht geladen werden',

  linkOrganization: 'Organisation verknüpfen',
  writeLetter: 'Brief schreiben',
  unlinkedTitle: 'Noch keine Briefe – verknüpfen Sie eine Organisation',
  unlinkedText:
    'Geben Sie den Einladungscode Ihres Arbeitgebers, Ihrer Versicherung oder Ihres Vereins ein oder scannen Sie ihn.',
  linkedTitle: 'Noch keine Briefe',
  linkedText_one: 'Briefe von {{lastName}} erscheinen künftig hier.',
  linkedText_other: 'Briefe von {{otherNames}} und {{lastName}} erscheinen künftig hier.',
  noMatch: {
    all: { title: 'Noch keine Briefe', text: 'Neue Briefe erscheinen hier.' },
    unread: { title: 'Alles gelesen', text: 'Sie haben jeden Brief geöffnet.' },
    needsReply: {
      title: 'Nichts zu beantworten',
      text: 'Briefe mit Antwortfrist stehen hier, bis Sie antworten oder sie als erledigt markieren.',
    },
  },
  organizationNote: 'Es werden nur Briefe von {{name}} angezeigt.',
}
