import { subMinutes } from 'date-fns/subMinutes'

import { formatIsoDate } from '../../../src/berlinTime.ts'
import type { Block } from '../documents/blocks.ts'
import {
  createMemberDocument,
  formatBody,
  formatClosing,
  GREETING,
  type Correspondence,
} from './correspondence.ts'
import { formatRelativeDate, getRelativeDate, getRelativeYear, SEED_TIME } from './dates.ts'
import {
  HOUSEHOLD_COVERAGE_PAGE,
  LIABILITY_COVERAGE_PAGE,
  POLICY_TERMS_PAGE,
} from './policyPages.ts'

const CLOSING = formatClosing('Henrik Lorenzen, Kundenservice')

function createPolicyBlocks(contractRows: string[][], coveragePage: Block[]): Block[] {
  return [
    GREETING,
    'vielen Dank für Ihr Vertrauen. Mit diesem Versicherungsschein bestätigen wir Ihren Vertrag.',
    { table: [['Ihr Vertrag'], ...contractRows], hasTotal: true },
    'Den Beitrag buchen wir einmal im Jahr von Ihrem Konto ab. Er enthält die Versicherungsteuer. Leistungen und Bedingungen finden Sie auf den folgenden Seiten.',
    CLOSING,
    ...coveragePage,
    ...POLICY_TERMS_PAGE,
  ]
}

export const nordlichtCorrespondence: Correspondence = {
  template: 'nordlicht',
  connectedAt: getRelativeDate(-545),
  messages: [
    {
      deliveredAt: getRelativeDate(-540),
      subject: 'Ihre Hausratversicherung',
      body: formatBody('willkommen bei Nordlicht. Anbei erhalten Sie Ihren Versicherungsschein.'),
      folderName: 'Versicherungen',
      files: [
        {
          fileName: 'Versicherungsschein-Hausrat.pdf',
          blocks: createPolicyBlocks(
            [
              ['Tarif', 'Hausrat Komfort, 74 m²'],
              ['Beginn', formatRelativeDate(-530)],
              ['Jahresbeitrag', '118,40 €'],
            ],
            HOUSEHOLD_COVERAGE_PAGE,
          ),
        },
      ],
    },
    {
      deliveredAt: getRelativeDate(-172),
      isOutbound: true,
      subject: 'Schadenmeldung Fahrraddiebstahl',
      body: 'Mein Fahrrad wurde am Bahnhof gestohlen. Die Einzelheiten stehen im Anhang.',
      folderName: 'Versicherungen',
      files: [
        createMemberDocument(
          'Schadenmeldung.pdf',
          `am ${formatRelativeDate(-174)} wurde mein angeschlossenes Fahrrad am Bahnhof gestohlen. Der Kaufpreis betrug 849,00 €. Den Diebstahl habe ich noch am selben Tag angezeigt.`,
        ),
      ],
    },
    {
      deliveredAt: getRelativeDate(-163),
      isReply: true,
      subject: 'Wir haben Ihren Schaden reguliert',
      body: formatBody(
        'wir erstatten Ihnen den vollen Kaufpreis von 849,00 €. Das Geld ist in wenigen Tagen auf Ihrem Konto.',
        CLOSING,
      ),
      folderName: 'Versicherungen',
      files: [],
    },
    {
      deliveredAt: getRelativeDate(-37),
      subject: 'Ihr Versicherungsschein',
      body: formatBody('anbei erhalten Sie den Versicherungsschein für Ihre Privathaftpflicht.'),
      folderName: 'Versicherungen',
      files: [
        {
          fileName: 'Versicherungsschein-Haftpflicht.pdf',
          blocks: createPolicyBlocks(
            [
              ['Tarif', 'Privathaftpflicht Plus'],
              ['Beginn', formatRelativeDate(-7)],
              ['Jahresbeitrag', '64,90 €'],
            ],
            LIABILITY_COVERAGE_PAGE,
          ),
        },
      ],
    },
    {
      deliveredAt: subMinutes(SEED_TIME, 35),
      isUnread: true,
      subject: `Beitragsanpassung ${getRelativeYear(52)}`,
      body: formatBody(
        `zum ${formatRelativeDate(52)} ändert sich Ihr Beitrag. Bitte senden Sie uns das unterschriebene Formular zurück.`,
      ),
      replyDueOn: formatIsoDate(getRelativeDate(23)),
      files: [
        {
          fileName: `Beitragsanpassung-${getRelativeYear(52)}.pdf`,
          blocks: [
            GREETING,
            `Reparaturen und Ersatz sind teurer geworden. Damit Ihr Hausrat zum Neuwert versichert bleibt, passen wir Ihren Beitrag zum ${formatRelativeDate(52)} an.`,
            {
              table: [
                ['Hausrat Komfort', 'Bisher', 'Künftig'],
                ['Grundschutz', '94,40 €', '99,10 €'],
                ['Fahrraddiebstahl', '24,00 €', '25,20 €'],
                ['Jahresbeitrag', '118,40 €', '124,30 €'],
              ],
              hasTotal: true,
            },
            { heading: 'Was Sie jetzt tun müssen' },
            `Bitte teilen Sie uns bis zum ${formatRelativeDate(23)} auf dem Antwortformular mit, wie Sie Ihren Vertrag fortführen möchten. Sie können ihn auch innerhalb eines Monats kündigen.`,
            CLOSING,
            ...HOUSEHOLD_COVERAGE_PAGE,
            ...POLICY_TERMS_PAGE,
          ],
        },
        {
          fileName: 'Antwortformular.pdf',
          title: 'Ihre Antwort zur Beitragsanpassung',
          blocks: [
            'Bitte kreuzen Sie eine Möglichkeit an und unterschreiben Sie.',
            {
              checkboxes: [
                'Ich führe meinen Vertrag für 124,30 € im Jahr fort.',
                'Ich wähle 150 € Selbstbeteiligung und zahle 105,70 € im Jahr.',
                'Ich möchte beraten werden. Bitte rufen Sie mich an.',
              ],
            },
            { fields: ['Telefonnummer für Rückfragen', 'Ort, Datum', 'Unterschrift'] },
          ],
        },
      ],
    },
  ],
}
