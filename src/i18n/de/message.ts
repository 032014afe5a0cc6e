import type { message as english } from '../en/message'

export const message: typeof english = {
  title: 'Brief',
  reply: 'Antworten',
  unlinked:
    'Sie sind mit dieser Organisation nicht mehr verknüpft. Sie können den Brief lesen, aber nicht antworten.',
  markDone: 'Als erledigt markieren',
  markedDone: 'Als erledigt markiert',
  markOpen: 'Wieder als offen markieren',
  showOrganization: 'Organisation anzeigen',
  delete: 'Aus meinem Archiv löschen',
  deleteDetail: 'Die Organisation behält ihre Kopie.',

  conversation: 'Briefwechsel',
  inReplyTo: 'Antwort auf',
  replies: { outbound: 'Ihre Antwort', inbound: 'Antwort an Sie' },
  notSentYet: 'Noch nicht gesendet',

  deliveredAt: 'Zugestellt {{time}}',
  readAt: 'Gelesen {{time}}',

  download: 'Offline verfügbar machen',
  downloadFile: '{{fileName}} herunterladen',
  cancelDownload: 'Download von {{fileName}} abbrechen',
  downloaded: 'Dieser Brief ist jetzt offline verfügbar',
  removeDownload: 'Download entfernen',
  downloadRemoved: 'Download entfernt. Der Brief bleibt in Ihrem Archiv.',

  share: 'Teilen oder exportieren',
  shareText: 'Brieftext',
  shareTextDetail: 'Als PDF',
  shareEvidence: 'Alles, mit Zustellnachweis',
  shareEvidenceDetail: 'Als ZIP-Datei',

  notSyncedTitle: 'Dieser Brief ist noch nicht auf Ihrem Gerät',
  notSyncedText: 'Er öffnet sich, sobald Sie wieder online sind.',
  deletedTitle: 'Dieser Brief ist nicht mehr in Ihrem Archiv',
  deletedText: 'Vermutlich wurde er auf diesem oder einem anderen Gerät gelöscht.',
  openInbox: 'Zum Posteingang',
}
