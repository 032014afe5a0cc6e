import type { Block } from '../documents/blocks.ts'

const CLAIM_INSTRUCTIONS: Block[] = [
  { heading: 'Wenn etwas passiert' },
  {
    list: [
      'Halten Sie den Schaden so gering wie möglich.',
      'Fotografieren Sie, was beschädigt wurde, und bewahren Sie es auf.',
      'Schreiben Sie uns innerhalb einer Woche, was geschehen ist.',
    ],
  },
]

export const HOUSEHOLD_COVERAGE_PAGE: Block[] = [
  { heading: 'Ihre Leistungen im Überblick', startsPage: true },
  'Versichert ist der gesamte Hausrat in Ihrer Wohnung und den zugehörigen Nebenräumen.',
  {
    table: [
      ['Versicherte Gefahr', 'Höchstbetrag'],
      ['Feuer, Blitzschlag und Überspannung', '48.100 €'],
      ['Leitungswasser', '48.100 €'],
      ['Sturm und Hagel', '48.100 €'],
      ['Einbruchdiebstahl und Vandalismus', '48.100 €'],
      ['Wertsachen', '12.000 €'],
      ['Fahrraddiebstahl', '1.500 €'],
    ],
  },
  ...CLAIM_INSTRUCTIONS,
]

export const LIABILITY_COVERAGE_PAGE: Block[] = [
  { heading: 'Ihre Leistungen im Überblick', startsPage: true },
  'Wir begleichen berechtigte Ansprüche gegen Sie und wehren unberechtigte ab.',
  {
    table: [
      ['Versicherter Schaden', 'Höchstbetrag'],
      ['Personen-, Sach- und Vermögensschäden', '20.000.000 €'],
      ['Schäden an gemieteten Räumen', '1.000.000 €'],
      ['Verlust fremder Schlüssel', '50.000 €'],
    ],
  },
  ...CLAIM_INSTRUCTIONS,
]

export const POLICY_TERMS_PAGE: Block[] = [
  { heading: '§ 1 Beginn des Versicherungsschutzes', startsPage: true },
  'Der Schutz beginnt an dem Tag, den der Versicherungsschein nennt, sofern Sie den ersten Beitrag rechtzeitig zahlen.',
  { heading: '§ 2 Laufzeit und Kündigung' },
  'Der Vertrag läuft ein Jahr. Er verlängert sich jeweils um ein weiteres Jahr, wenn er nicht spätestens einen Monat vor Ablauf in Textform gekündigt wird.',
  { heading: '§ 3 Anpassung des Beitrags' },
  'Wir prüfen jährlich, ob der Beitrag die erwarteten Schäden und Kosten deckt. Steigt er, ohne dass sich die Leistung ändert, können Sie innerhalb eines Monats nach unserer Mitteilung kündigen.',
  { heading: '§ 4 Ihre Mitteilungspflichten' },
  'Teilen Sie uns einen Umzug und jede Änderung des versicherten Risikos unverzüglich mit. Andernfalls können wir die Leistung kürzen.',
  { heading: '§ 5 Ausschlüsse' },
  'Nicht versichert sind Schäden, die Sie vorsätzlich herbeiführen, sowie Schäden durch Krieg und Kernenergie.',
]
