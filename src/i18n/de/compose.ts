import type { compose as english } from '../en/compose'

export const compose: typeof english = {
  title: 'Neuer Brief',
  replyTitle: 'Antwort',
  replySubject: 'AW: {{subject}}',
  send: 'Senden',

  recipient: 'An',
  chooseRecipient: 'Organisation wählen',
  recipientRevoked:
    'Diese Organisation ist nicht mehr verknüpft. Verknüpfen Sie sie erneut, um den Brief zu senden.',
  linkOrganization: 'Organisation verknüpfen',
  noRecipientTitle: 'Verknüpfen Sie zuerst eine Organisation',
  noRecipientText:
    'Sie können jeder Organisation schreiben, die Sie mit ihrem Einladungscode verknüpft haben.',

  attachments: 'Anhänge',
  scan: 'Scannen',
  files: 'Dateien',
  photos: 'Fotos',
  attachmentHint: 'PDF, JPEG oder PNG · bis zu {{maxFileCount}} Dateien mit je {{maxFileSize}}',
  pagesAndSize_one: '{{count}} Seite · {{size}}',
  pagesAndSize_other: '{{count}} Seiten · {{size}}',
  fileCount: '{{fileCount}} von {{maxFileCount}} Dateien',
  totalSize: '{{size}} von {{maxSize}}',
  totalSizeLabel: 'Gesamtgröße',
  removeAttachment: '{{fileName}} entfernen',
  defaultFileName: 'Anhang',

  subject: 'Betreff',
  body: 'Notiz (optional)',
  attachBody: 'Notiz als PDF anhängen',
  attachBodyTitle: 'Ein Brief braucht einen Anhang',
  attachBodyText:
    'Siegelpost kann aus Ihrer Notiz ein PDF erstellen. Sie können es vor dem Senden ansehen.',
  bodyFileName: 'Notiz.pdf',

  draftSaved: 'Entwurf gespeichert. Sie finden ihn unter „Gesendet“.',
  resumeTitle: 'Sie haben einen Brief angefangen',
  resume: 'Entwurf fortsetzen',
  discardDraft: 'Entwurf verwerfen',

  earlierVersionTitle: 'Eine frühere Fassung wurde zugestellt',
  earlierVersionText:
    'Dieser Entwurf wurde nicht gesendet. Wenn Sie ihn senden, entsteht ein zweiter Brief.',
  showEarlierVersion: 'Zugestellten Brief ansehen',
  secondMessageTitle: 'Zweiten Brief senden?',
  secondMessageText:
    'Die frühere Fassung ist bereits zugestellt und lässt sich nicht zurückholen. Dieser Brief kommt zusätzlich an.',
  sendSecondMessage: 'Zweiten Brief senden',

  previewAltered: 'Die Datei wurde auf diesem Gerät beschädigt. Bitte hängen Sie sie neu an.',

  errors: {
    recipientRequired: 'Bitte wählen Sie, an wen der Brief geht.',
    attachmentRequired: 'Bitte hängen Sie einen Scan, eine Datei oder ein Foto an.',
    subjectRequired: 'Bitte geben Sie einen Betreff ein.',
    tooLong: 'Bitte kürzen Sie den Text auf {{limit}} Zeichen.',
  },
  rejections: {
    unsupportedType: '„{{fileName}}“ lässt sich nicht anhängen. Möglich sind PDF, JPEG und PNG.',
    unreadableImage:
      '„{{fileName}}“ lässt sich nicht lesen. Bitte wählen Sie eine PDF-, JPEG- oder PNG-Datei.',
    fileTooLarge: '„{{fileName}}“ ist zu groß. Je Datei sind höchstens {{maxFileSize}} möglich.',
    messageTooLarge:
      '„{{fileName}}“ passt nicht mehr dazu. Je Brief sind höchstens {{maxMessageSize}} möglich.',
    tooManyFiles:
      'Je Brief sind höchstens {{maxFileCount}} Dateien möglich. Bitte senden Sie die übrigen in einem weiteren Brief.',
  },
}
