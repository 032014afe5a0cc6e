import type { archiveExport as english } from '../en/archiveExport'

export const archiveExport: typeof english = {
  title: 'Archiv exportieren',
  heading: 'Ihre Briefe in einer ZIP-Datei',
  text: 'Mit Text, Anhängen und signierten Belegen zu jedem Brief. Auch ohne Siegelpost lesbar.',
  scope: 'Was möchten Sie exportieren?',
  everything: 'Gesamtes Archiv',
  summary_zero: 'Keine Briefe',
  summary_one: '1 Brief · etwa {{size}}',
  summary_other: '{{count, number}} Briefe · etwa {{size}}',
  archiveNote:
    'Die Datei enthält auch Ihre persönlichen Daten und hat kein Passwort. Bewahren Sie sie sicher auf.',
  folderNote: 'Die Datei enthält nur die Briefe dieses Ordners und hat kein Passwort.',
  offline: 'Zum Exportieren müssen Sie online sein.',
  start: 'Exportieren',
  exporting: 'Export läuft',
  exportingText: 'Lassen Sie diese Seite geöffnet, bis der Export fertig ist.',
  progress: '{{completed}} von etwa {{total}}',
  readyTitle: 'Ihr Export ist fertig',
  readyText: 'Sichern oder senden Sie die Datei, bevor Sie diese Seite verlassen.',
  share: 'Sichern oder senden',
  fileName: 'Archiv',
}
