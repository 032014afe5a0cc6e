import type { organizations as english } from '../en/organizations'

export const organizations: typeof english = {
  link: 'Organisation verknüpfen',
  activeSection: 'Verknüpft',
  revokedSection: 'Nicht mehr verknüpft',
  statuses: { active: 'Aktiv', revoked: 'Getrennt' },
  categories: {
    employer: 'Arbeitgeber',
    insurer: 'Versicherung',
    club: 'Verein',
    other: 'Organisation',
  },
  messageCount_zero: 'Keine Briefe',
  messageCount_one: '{{count}} Brief',
  messageCount_other: '{{count, number}} Briefe',
  archivedCount_zero: 'Keine Briefe',
  archivedCount_one: '{{count}} Brief bleibt im Archiv',
  archivedCount_other: '{{count, number}} Briefe bleiben im Archiv',
  emptyTitle: 'Noch keine Organisationen',
  emptyText:
    'Verknüpfen Sie Arbeitgeber, Versicherung oder Verein per Einladungscode. Deren Briefe erhalten Sie dann hier.',

  detailTitle: 'Organisation',
  activeSince: 'Verknüpft seit {{date}}',
  revokedOn: 'Getrennt am {{date}}',
  revokedText: 'Für weitere Briefe brauchen Sie einen neuen Einladungscode der Organisation.',
  revocationPending: 'Die Organisation erfährt davon, sobald Sie wieder online sind.',
  noMessagesActive: 'Hier erscheint Ihr Briefwechsel mit dieser Organisation.',
  noMessagesRevoked: 'Ihr Archiv enthält keinen Briefwechsel mit dieser Organisation.',
  linkAgain: 'Erneut verknüpfen',
  revoke: 'Verknüpfung trennen',
  revokeTitle: 'Verknüpfung trennen?',
  revokeText:
    '{{name}} kann Ihnen hier nichts mehr zustellen, auch keine letzte Abrechnung, und Sie können nicht mehr dorthin schreiben. Ihre Briefe bleiben im Archiv. Zum erneuten Verknüpfen brauchen Sie einen neuen Code.',
  revokeUnsent_one: '{{count}} Brief dorthin liegt noch im Postausgang und wird nicht gesendet.',
  revokeUnsent_other:
    '{{count}} Briefe dorthin liegen noch im Postausgang und werden nicht gesendet.',

  codeTitle: 'Einladungscode eingeben',
  codeText: 'Er steht im Brief oder in der E-Mail von Arbeitgeber, Versicherung oder Verein.',
  codeLabel: 'Einladungscode',
  codeHint: '8 bis 12 Buchstaben und Ziffern. Sie können auch den Link einfügen.',
  codeMalformed: 'Ein Einladungscode besteht aus 8 bis 12 Buchstaben und Ziffern.',
  scanCode: 'QR-Code scannen',
  scanHint: 'Kamera auf den QR-Code richten',
  notAnInvitation: 'Das ist kein Einladungscode',
  enterCodeInstead: 'Stattdessen Code eingeben',
  enterAnotherCode: 'Anderen Code eingeben',

  checkingCode: 'Ihre Einladung wird geprüft …',
  codeValid: 'Code {{code}} ist gültig',
  consequencesTitle: 'Das bedeutet die Verknüpfung',
  consequenceDelivery: 'Die Organisation kann Ihnen Briefe hier statt auf Papier zustellen.',
  consequenceVisibility: 'Die Organisation sieht Ihren Namen und wann Sie einen Brief öffnen.',
  consequenceRevocation: 'Sie können die Verknüpfung jederzeit trennen und behalten Ihre Briefe.',
  connect: 'Verknüpfen',
  connected: '{{name}} ist jetzt verknüpft.',

  failures: {
    invalidInvitation: {
      title: 'Ungültiger oder bereits verwendeter Code',
      text: 'Vergleichen Sie ihn mit Ihrer Einladung oder bitten Sie die Organisation um einen neuen.',
    },
    alreadyLinked: {
      title: 'Bereits verknüpft',
      text: 'Die Briefe dieser Organisation erhalten Sie schon hier. Den Code brauchen Sie nicht.',
    },
    rateLimited: {
      title: 'Zu viele Versuche',
      text: 'Zur Sicherheit prüfen wir vorerst keine weiteren Codes. Bitte versuchen Sie es in einer Stunde erneut.',
    },
    unreachable: {
      title: 'Keine Verbindung',
      text: 'Zum Verknüpfen müssen Sie online sein. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    },
  },
  otherFailureTitle: 'Verknüpfen fehlgeschlagen',
}
