import {
  createMemberDocument,
  formatBody,
  formatClosing,
  GREETING,
  type Correspondence,
} from './correspondence.ts'
import { formatRelativeDate, getRelativeDate } from './dates.ts'

const CLOSING = formatClosing('Ihre Stadtwerke Auental')
const CONTRACT_END_DATE = formatRelativeDate(-39)

export const stadtwerkeCorrespondence: Correspondence = {
  template: 'stadtwerke',
  connectedAt: getRelativeDate(-430),
  isRevoked: true,
  messages: [
    {
      deliveredAt: getRelativeDate(-410),
      subject: 'Ihr neuer Abschlag',
      body: formatBody('ab dem nächsten Monat beträgt Ihr Abschlag für Strom 72,00 €.'),
      folderName: 'Wohnung',
      files: [
        {
          fileName: 'Abschlagsplan.pdf',
          blocks: [
            GREETING,
            'aus Ihrem bisherigen Verbrauch ergibt sich für die nächsten zwölf Monate dieser Abschlag:',
            {
              table: [
                ['Auental Naturstrom', 'Betrag'],
                ['Netto', '60,50 €'],
                ['Umsatzsteuer 19 %', '11,50 €'],
                ['Monatlicher Abschlag', '72,00 €'],
              ],
              hasTotal: true,
            },
            CLOSING,
          ],
        },
      ],
    },
    {
      deliveredAt: getRelativeDate(-88),
      isOutbound: true,
      subject: 'Kündigung Stromvertrag',
      body: 'Bitte bestätigen Sie mir den Eingang und das Vertragsende.',
      folderName: 'Wohnung',
      files: [
        createMemberDocument(
          'Kündigung.pdf',
          `hiermit kündige ich meinen Stromvertrag mit dem Vertragskonto 700 315 862 fristgerecht zum ${CONTRACT_END_DATE}.`,
        ),
      ],
    },
    {
      deliveredAt: getRelativeDate(-85),
      isReply: true,
      subject: 'Wir bestätigen Ihr Vertragsende',
      body: formatBody(
        `schade, dass Sie gehen. Ihr Vertrag endet am ${CONTRACT_END_DATE}. Bitte teilen Sie uns danach Ihren Zählerstand mit.`,
        CLOSING,
      ),
      folderName: 'Wohnung',
      files: [],
    },
    {
      deliveredAt: getRelativeDate(-38),
      isOutbound: true,
      isReply: true,
      subject: 'Zählerstand zum Vertragsende',
      body: 'Der Zähler steht bei 26.412 kWh.',
      folderName: 'Wohnung',
      files: [
        createMemberDocument(
          'Zählerstand.pdf',
          `am ${CONTRACT_END_DATE} stand mein Stromzähler bei 26.412 kWh.`,
        ),
      ],
    },
    {
      deliveredAt: getRelativeDate(-21),
      subject: 'Jahresabrechnung Strom',
      body: formatBody(
        'anbei erhalten Sie Ihre letzte Abrechnung. Ihr Guthaben von 49,60 € überweisen wir in den nächsten Tagen.',
      ),
      folderName: 'Wohnung',
      files: [
        {
          fileName: 'Jahresabrechnung-Strom.pdf',
          blocks: [
            GREETING,
            `für die zwölf Monate bis zum ${CONTRACT_END_DATE} rechnen wir wie folgt ab:`,
            {
              table: [
                ['Auental Naturstrom', 'Menge', 'Preis', 'Betrag'],
                ['Arbeitspreis', '2.080 kWh', '0,32 €', '665,60 €'],
                ['Grundpreis', '12 Monate', '12,40 €', '148,80 €'],
                ['Gezahlte Abschläge', '12 Monate', '72,00 €', '−864,00 €'],
                ['Ihr Guthaben', '49,60 €'],
              ],
              hasTotal: true,
            },
            'Alle Preise enthalten 19 % Umsatzsteuer. Das Guthaben überweisen wir auf Ihr Konto.',
            CLOSING,
            { heading: 'So haben wir Ihren Verbrauch ermittelt', startsPage: true },
            {
              table: [
                ['Ablesung', 'Zählerstand'],
                [formatRelativeDate(-404), '24.332 kWh'],
                [CONTRACT_END_DATE, '26.412 kWh'],
                ['Verbrauch', '2.080 kWh'],
              ],
              hasTotal: true,
            },
            { heading: 'Woher Ihr Strom kam' },
            {
              table: [
                ['Energieträger', 'Anteil'],
                ['Wasserkraft', '46 %'],
                ['Windkraft', '38 %'],
                ['Sonnenenergie', '16 %'],
              ],
            },
          ],
        },
      ],
    },
  ],
}
