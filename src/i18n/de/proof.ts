import type { proof as english } from '../en/proof'

export const proof: typeof english = {
  title: 'Zustellnachweis',
  delivered: 'Zugestellt',
  deliveredAndRead: 'Zugestellt und gelesen',
  checkFailed: 'Prüfung nicht bestanden',
  sender: 'Von',
  recipient: 'An',
  files_one: 'Datei',
  files_other: 'Dateien',

  openedBy: 'Geöffnet spätestens am',
  notOpened: 'Noch nicht geöffnet',
  notOpenedText: 'Der Zeitpunkt erscheint hier, sobald der Brief geöffnet wird.',
  opened: 'Geöffnet',
  readReceiptPending: 'Der Beleg dafür ist noch nicht geladen.',

  checks: 'Auf diesem Gerät geprüft',
  content: {
    passed: 'Beleg passt zum Brief',
    failed: 'Beleg passt nicht zum Brief',
    notRun: 'Brief noch nicht verglichen',
  },
  contentPassed_zero: 'Betreff und Text',
  contentPassed_one: 'Betreff, Text und 1 Anhang',
  contentPassed_other: 'Betreff, Text und {{count}} Anhänge',
  contentNotRun: 'Der Beleg oder eine geladene Datei ließ sich nicht lesen.',
  differences: {
    receipt: 'Der Beleg ist beschädigt oder gehört zu einem anderen Brief.',
    time: 'Der Zeitpunkt weicht ab.',
    parties: 'Absender oder Empfänger weichen ab.',
    subject: 'Der Betreff weicht ab.',
    body: 'Der Text weicht ab.',
    attachments: 'Die Anhänge weichen ab.',
    payloadHash: 'Die neu berechnete Prüfsumme weicht ab.',
  },
  alteredDownload:
    'Die Kopie von {{fileName}} auf diesem Gerät ist verändert. Laden Sie die Datei erneut herunter.',
  signature: {
    passed: 'Siegel ist gültig',
    failed: 'Siegel ist ungültig',
    notRun: 'Siegel noch nicht geprüft',
  },
  signatureResults: {
    valid: 'Ausgestellt von Siegelpost',
    invalid: 'Die Signatur passt nicht zum öffentlichen Schlüssel von Siegelpost.',
    unknownKey: 'Es stammt von einem Schlüssel, den Siegelpost nicht veröffentlicht hat.',
    unchecked: 'Der Beleg oder der öffentliche Schlüssel von Siegelpost ließ sich nicht laden.',
  },
  checkAgain: 'Erneut prüfen',

  details: 'Technische Details',
  messageId: 'Brief-ID',
  issuer: 'Aussteller',
  receiptHash: { delivered: 'Zustellbeleg (SHA-256)', read: 'Öffnungsbeleg (SHA-256)' },
  bodyHash: 'Brieftext (SHA-256)',
  fileHash: '{{fileName}} (SHA-256)',
  keyId: 'Signaturschlüssel (Ed25519)',
  detailsNote:
    'Für heruntergeladene Anhänge wird die Prüfsumme neu berechnet. Für die übrigen wird die im Brief vermerkte Prüfsumme verglichen.',
  scope:
    'Der signierte Nachweis zeigt, was wann zugestellt wurde; jede Änderung fällt auf. Eine gesetzlich verlangte Unterschrift auf Papier ersetzt er nicht.',

  export: 'Nachweis exportieren',
  exporting: 'Nachweis wird erstellt',
  offlineTitle: 'Der Nachweis ist noch nicht auf Ihrem Gerät',
  offlineText: 'Öffnen Sie ihn einmal, wenn Sie online sind. Danach ist er auch offline verfügbar.',
  failedTitle: 'Der Nachweis ließ sich nicht laden',
}
