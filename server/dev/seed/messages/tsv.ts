import { formatIsoDate } from '../../../src/berlinTime.ts'
import { renderTrackPhoto } from '../documents/photo.ts'
import {
  createMemberDocument,
  formatBody,
  GREETING,
  type Correspondence,
} from './correspondence.ts'
import { formatRelativeDate, getRelativeDate, getRelativeYear } from './dates.ts'

const CLOSING = 'Mit sportlichen Grüßen\nBirgit Sommer, Vorsitzende'
const MEETING_DATE = formatRelativeDate(35)

export const tsvCorrespondence: Correspondence = {
  template: 'tsv',
  connectedAt: getRelativeDate(-480),
  messages: [
    {
      deliveredAt: getRelativeDate(-455),
      subject: 'Geänderte Trainingszeiten',
      body: formatBody(
        'während des Umbaus trainiert die Laufgruppe dienstags und donnerstags ab 18:30 Uhr in der Halle an der Schulstraße. Bitte denken Sie an Hallenschuhe.',
        CLOSING,
      ),
      files: [],
    },
    {
      deliveredAt: getRelativeDate(-116),
      subject: 'Unser neuer Sportplatz',
      body: formatBody(
        'die neue Laufbahn ist fertig! Herzlichen Dank an alle, die gespendet und mit angepackt haben. Ein erstes Bild finden Sie im Anhang.',
        CLOSING,
      ),
      files: [{ fileName: 'Sportplatz.jpg', render: renderTrackPhoto }],
    },
    {
      deliveredAt: getRelativeDate(-45),
      subject: `Spendenbescheinigung ${getRelativeYear(-210)}`,
      body: formatBody(
        'vielen Dank für Ihre Spende. Anbei erhalten Sie die Bestätigung für das Finanzamt.',
      ),
      folderName: 'Steuer',
      files: [
        {
          fileName: 'Spendenbescheinigung.pdf',
          title: 'Bestätigung über eine Geldzuwendung',
          blocks: [
            {
              table: [
                ['Zuwendende', 'Tag', 'Betrag'],
                ['Erika Mustermann', formatRelativeDate(-210), '150,00 €'],
              ],
            },
            'Wir sind wegen der Förderung des Sports als gemeinnützig anerkannt. Wir bestätigen, dass die Zuwendung nur diesem Zweck dient und kein Mitgliedsbeitrag ist.',
            CLOSING,
          ],
        },
      ],
    },
    {
      deliveredAt: getRelativeDate(-4),
      subject: `Einladung zur Mitgliederversammlung ${getRelativeYear(35)}`,
      body: formatBody(
        `wir laden Sie herzlich zur Mitgliederversammlung am ${MEETING_DATE} um 19 Uhr ins Vereinsheim ein. Bitte sagen Sie uns, ob Sie kommen.`,
        CLOSING,
      ),
      replyDueOn: formatIsoDate(getRelativeDate(28)),
      files: [
        {
          fileName: 'Einladung.pdf',
          blocks: [
            GREETING,
            `der Vorstand lädt Sie zur ordentlichen Mitgliederversammlung ein. Sie beginnt am ${MEETING_DATE} um 19 Uhr im Vereinsheim, Sportplatzweg 4.`,
            { heading: 'Tagesordnung' },
            {
              list: [
                'Begrüßung und Feststellung der Beschlussfähigkeit',
                'Berichte des Vorstands und der Abteilungen',
                'Kassenbericht und Bericht der Kassenprüfung',
                'Entlastung und Neuwahl des Vorstands',
                'Ehrung langjähriger Mitglieder',
                'Anträge und Verschiedenes',
              ],
            },
            'Anträge müssen uns eine Woche vorher vorliegen. Wenn Sie verhindert sind, können Sie Ihre Stimme mit der beiliegenden Vollmacht übertragen.',
            CLOSING,
          ],
        },
        {
          fileName: 'Kassenbericht.pdf',
          title: `Kassenbericht ${getRelativeYear(-4) - 1}`,
          blocks: [
            {
              table: [
                ['Einnahmen', 'Betrag'],
                ['Mitgliedsbeiträge', '86.400 €'],
                ['Spenden und Zuschüsse', '61.250 €'],
                ['Summe', '147.650 €'],
              ],
              hasTotal: true,
            },
            {
              table: [
                ['Ausgaben', 'Betrag'],
                ['Sportbetrieb', '58.900 €'],
                ['Neue Laufbahn', '82.300 €'],
                ['Summe', '141.200 €'],
              ],
              hasTotal: true,
            },
            'Den Überschuss von 6.450 € führen wir der Rücklage zu.',
          ],
        },
        {
          fileName: 'Vollmacht.pdf',
          title: 'Vollmacht',
          blocks: [
            `Das folgende Mitglied darf in der Versammlung am ${MEETING_DATE} für mich abstimmen.`,
            { fields: ['Name des bevollmächtigten Mitglieds', 'Ort, Datum', 'Unterschrift'] },
          ],
        },
      ],
    },
    {
      deliveredAt: getRelativeDate(-3),
      isOutbound: true,
      isReply: true,
      isUnread: true,
      subject: 'Anmeldung zur Versammlung',
      body: 'Ich komme gern.',
      files: [
        createMemberDocument(
          'Anmeldung.pdf',
          `an der Versammlung am ${MEETING_DATE} nehme ich gern teil.`,
        ),
      ],
    },
  ],
}
