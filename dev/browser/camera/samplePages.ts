export type SamplePage = {
  sender: string
  color: string
  title: string
  bodyLines: string[]
  fields: [label: string, value: string][]
}

export const ADDRESS_LINES = ['Erika Mustermann', 'Heidestraße 17', '51147 Köln']

export const SMALL_PRINT_LINES = [
  'Wir verarbeiten Ihre Angaben nur zur Bearbeitung dieses Vorgangs und löschen sie nach Ablauf der gesetzlichen Fristen.',
  'Sie können jederzeit Auskunft über Ihre Daten verlangen. Bitte bewahren Sie eine Kopie dieses Schreibens für Ihre Unterlagen auf.',
]

export const SAMPLE_PAGES: [SamplePage, ...SamplePage[]] = [
  {
    sender: 'Nordlicht Versicherung',
    color: '#0e6b78',
    title: 'Antwort zur Beitragsanpassung',
    bodyLines: [
      'Ich habe die Mitteilung über den neuen Beitrag meiner Hausratversicherung',
      'erhalten und möchte den Vertrag zu den folgenden Bedingungen fortführen.',
    ],
    fields: [
      ['Versicherungsschein', 'HR 4471-2093-18'],
      ['Wohnfläche', '74 m²'],
      ['Selbstbeteiligung', '150,00 €'],
      ['Jahresbeitrag', '118,40 €'],
    ],
  },
  {
    sender: 'Praxis am Stadtpark',
    color: '#35508f',
    title: 'Ärztliche Bescheinigung',
    bodyLines: [
      'Die oben genannte Patientin wurde heute in unserer Sprechstunde untersucht.',
      'Sie ist arbeitsunfähig. Diese Bescheinigung ist für den Arbeitgeber bestimmt.',
    ],
    fields: [
      ['Geburtsdatum', '12.08.1984'],
      ['Art', 'Erstbescheinigung'],
      ['Voraussichtliche Dauer', '5 Arbeitstage'],
      ['Arbeitsunfall', 'nein'],
    ],
  },
  {
    sender: 'Havelwerk GmbH',
    color: '#c2471b',
    title: 'Reisekostenabrechnung',
    bodyLines: [
      'Für den Besuch der Fachmesse in Leipzig sind mir die folgenden Kosten',
      'entstanden. Ich bitte um Erstattung mit der nächsten Entgeltabrechnung.',
    ],
    fields: [
      ['Bahnfahrt, 2. Klasse', '139,80 €'],
      ['Übernachtung', '96,00 €'],
      ['Verpflegungspauschale', '28,00 €'],
      ['Summe', '263,80 €'],
    ],
  },
]
