import type { outbox as english } from '../en/outbox'

export const outbox: typeof english = {
  title: 'Postausgang',
  drafts: 'Entwürfe',
  emptyTitle: 'Noch nichts gesendet',
  emptyText:
    'Scannen Sie ein Dokument oder hängen Sie eine Datei an. Zu jedem Brief erhalten Sie einen Zustellnachweis.',

  draft: 'Entwurf',
  noRecipient: 'Noch kein Empfänger',
  noSubject: 'Ohne Betreff',
  earlierVersionChip: 'Frühere Fassung zugestellt',
  earlierVersionNotice:
    'Eine frühere Fassung Ihres Briefs wurde bereits zugestellt. Ihre Änderung bleibt als Entwurf erhalten.',

  statuses: { queued: 'Wartet', uploading: 'Wird gesendet', failed: 'Fehlgeschlagen' },
  uploadingPercent: 'Wird gesendet · {{percent}} %',
  waitingForNetwork: 'Der Brief wird gesendet, sobald Sie online sind.',
  relinked: 'Die Organisation ist wieder verknüpft. Sie können den Brief jetzt senden.',
  retryScheduled: '{{reason}} Siegelpost versucht es gleich noch einmal.',
  failures: {
    interrupted: 'Die Übertragung wurde unterbrochen. Ihr Brief ist auf diesem Gerät gespeichert.',
    blocked:
      'Der Brief wurde auf dem Weg zu Siegelpost abgewiesen. Versuchen Sie es in einem anderen Netz oder mit kleineren Dateien.',
    connectionRevoked:
      'Diese Organisation ist nicht mehr verknüpft. Verknüpfen Sie sie erneut, um den Brief zu senden. Die Anhänge können Sie weiterhin öffnen und teilen.',
    fileAltered:
      '„{{fileName}}“ wurde auf diesem Gerät beschädigt und nicht gesendet. Bearbeiten Sie den Brief und hängen Sie die Datei neu an.',
    unexpected:
      'Der Brief ließ sich nicht zum Senden vorbereiten. Prüfen Sie, ob auf diesem Gerät Speicher frei ist.',
  },

  discardTitle: 'Brief verwerfen?',
  discardDraftTitle: 'Entwurf verwerfen?',
  discardTexts: {
    notDelivered: 'Er wurde nicht gesendet. Text und Anhänge werden aus Siegelpost entfernt.',
    unknown:
      'Der Brief ist vielleicht schon angekommen und lässt sich dann nicht zurückholen. In diesem Fall erscheint er unter „Gesendet“.',
    delivered: 'Nur dieser Entwurf wird entfernt. Die frühere Fassung bleibt zugestellt.',
  },

  deliveredTitle: 'Ihr Brief wurde zugestellt',
  deliveredText: 'Sie finden ihn mit seinem Zustellnachweis unter „Gesendet“.',
  showMessage: 'Brief ansehen',
  editKept: 'Ihre Änderung wurde nicht gesendet. Sie bleibt als Entwurf erhalten.',
  missingTitle: 'Der Brief liegt nicht mehr im Postausgang',
}
