import { formatIsoDate } from '../../../src/berlinTime.ts'
import {
  createMemberDocument,
  formatBody,
  formatClosing,
  GREETING,
  type Correspondence,
} from './correspondence.ts'
import { formatRelativeDate, getRelativeDate, getRelativeYear } from './dates.ts'
import { createPayslipMessage, createTaxStatementMessage } from './payroll.ts'

const PAYSLIP_COUNT = 12

export const havelwerkCorrespondence: Correspondence = {
  template: 'havelwerk',
  connectedAt: getRelativeDate(-360),
  messages: [
    ...Array.from({ length: PAYSLIP_COUNT }, (_, ageInMonths) => createPayslipMessage(ageInMonths)),
    createTaxStatementMessage(-325),
    {
      deliveredAt: getRelativeDate(-66),
      isOutbound: true,
      subject: 'Neue Bankverbindung',
      body: 'Bitte überweisen Sie mein Gehalt künftig auf mein neues Konto.',
      files: [
        createMemberDocument(
          'Bankverbindung.pdf',
          'bitte überweisen Sie mein Gehalt ab dem nächsten Monat auf dieses Konto:',
          {
            table: [
              ['Kontoinhaberin', 'IBAN'],
              ['Erika Mustermann', 'DE00 1234 5678 0000 4711 00'],
            ],
          },
        ),
      ],
    },
    {
      deliveredAt: getRelativeDate(-28),
      subject: `Urlaubsbescheinigung ${getRelativeYear(-28)}`,
      body: formatBody(
        'anbei erhalten Sie den Stand Ihres Urlaubskontos. Ihnen bleiben noch vier Tage.',
      ),
      files: [
        {
          fileName: 'Urlaubsbescheinigung.pdf',
          blocks: [
            GREETING,
            'wir bescheinigen Ihnen den folgenden Stand Ihres Urlaubskontos:',
            {
              table: [
                ['Urlaubskonto', 'Tage'],
                ['Jahresanspruch', '30'],
                ['Übertrag aus dem Vorjahr', '2'],
                ['Genommen oder genehmigt', '−28'],
                ['Resturlaub', '4'],
              ],
              hasTotal: true,
            },
            'Bitte stimmen Sie die verbleibenden Tage mit Ihrer Führungskraft ab.',
            formatClosing('Katrin Vogel, Personalabteilung'),
          ],
        },
      ],
    },
    {
      deliveredAt: getRelativeDate(-24),
      subject: 'Bitte Notfallkontakt bestätigen',
      body: formatBody(
        `wen sollen wir im Notfall benachrichtigen? Bitte senden Sie uns das Formular bis zum ${formatRelativeDate(-3)} zurück.`,
      ),
      replyDueOn: formatIsoDate(getRelativeDate(-3)),
      files: [
        {
          fileName: 'Notfallkontakt.pdf',
          title: 'Ihr Notfallkontakt',
          blocks: [
            'Die Angaben sind freiwillig. Wir verwenden sie nur, wenn Ihnen bei der Arbeit etwas zustößt.',
            {
              checkboxes: [
                'Mein Notfallkontakt bleibt unverändert.',
                'Bitte benachrichtigen Sie künftig diese Person:',
              ],
            },
            { fields: ['Vor- und Nachname', 'Telefonnummer', 'Ort, Datum, Unterschrift'] },
          ],
        },
      ],
    },
  ],
}
