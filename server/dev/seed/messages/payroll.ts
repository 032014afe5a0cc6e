import { lightFormat } from 'date-fns/lightFormat'
import { subMonths } from 'date-fns/subMonths'

import { formatBody, type DemoMessage } from './correspondence.ts'
import { getRelativeDate, getRelativeYear } from './dates.ts'

const SALARY_CENTS = 415_000
const SAVINGS_BENEFIT_CENTS = 4_000
const OVERTIME_RATE_CENTS = 2_990
const DEDUCTION_RATES = {
  'Lohnsteuer (Klasse I)': 0.1368,
  Krankenversicherung: 0.0875,
  Rentenversicherung: 0.093,
  Arbeitslosenversicherung: 0.013,
  Pflegeversicherung: 0.024,
}

const euroFormat = new Intl.NumberFormat('de-DE', { style: 'currency', currency: 'EUR' })
const percentFormat = new Intl.NumberFormat('de-DE', { style: 'percent', minimumFractionDigits: 2 })
const monthFormat = new Intl.DateTimeFormat('de-DE', { month: 'long', year: 'numeric' })

function formatCents(cents: number): string {
  return euroFormat.format(cents / 100)
}

function listDeductions(grossCents: number): { label: string; rate: number; cents: number }[] {
  return Object.entries(DEDUCTION_RATES).map(([label, rate]) => ({
    label,
    rate,
    cents: Math.round(grossCents * rate),
  }))
}

export function createPayslipMessage(ageInMonths: number): DemoMessage {
  const deliveredAt = subMonths(getRelativeDate(-2), ageInMonths)
  const period = subMonths(deliveredAt, 1)
  const overtimeHours = 2 + ((ageInMonths * 5) % 9)
  const overtimeCents = overtimeHours * OVERTIME_RATE_CENTS
  const grossCents = SALARY_CENTS + SAVINGS_BENEFIT_CENTS + overtimeCents
  const deductions = listDeductions(grossCents)
  const deductedCents = deductions.reduce((total, { cents }) => total + cents, 0)
  const netCents = grossCents - deductedCents

  const earningRows = [
    ['Bezüge', 'Menge', 'Satz', 'Betrag'],
    ['Grundgehalt', formatCents(SALARY_CENTS)],
    [
      'Mehrarbeit',
      `${overtimeHours} Std.`,
      formatCents(OVERTIME_RATE_CENTS),
      formatCents(overtimeCents),
    ],
    ['Vermögenswirksame Leistungen', formatCents(SAVINGS_BENEFIT_CENTS)],
    ['Gesamtbrutto', formatCents(grossCents)],
  ]
  const deductionRows = [
    ['Gesetzliche Abzüge', 'Anteil', 'Betrag'],
    ...deductions.map(({ label, rate, cents }) => [
      label,
      percentFormat.format(rate),
      formatCents(cents),
    ]),
    ['Summe der Abzüge', formatCents(deductedCents)],
  ]
  const paymentRows = [
    ['Auszahlung', 'Betrag'],
    ['Nettoentgelt', formatCents(netCents)],
    ['Überweisung an den Sparvertrag', formatCents(-SAVINGS_BENEFIT_CENTS)],
    ['Auszahlungsbetrag', formatCents(netCents - SAVINGS_BENEFIT_CENTS)],
  ]
  return {
    deliveredAt,
    subject: `Entgeltabrechnung ${monthFormat.format(period)}`,
    body: formatBody(
      `anbei erhalten Sie Ihre Abrechnung für ${monthFormat.format(period)}.`,
      'Ihre Personalabteilung',
    ),
    isUnread: ageInMonths === 0,
    folderName: ageInMonths === 0 ? undefined : 'Gehalt',
    files: [
      {
        fileName: `Entgeltabrechnung-${lightFormat(period, 'yyyy-MM')}.pdf`,
        blocks: [
          'Technische Einkäuferin · Kostenstelle 4200 · 38 Wochenstunden · 30 Steuertage',
          ...[earningRows, deductionRows, paymentRows].map((table) => ({ table, hasTotal: true })),
          'Entgeltbescheinigung nach § 108 Abs. 3 Gewerbeordnung. Bitte bewahren Sie sie auf.',
        ],
      },
    ],
  }
}

export function createTaxStatementMessage(dayOffset: number): DemoMessage {
  const year = getRelativeYear(dayOffset) - 1
  const grossCents = 12 * (SALARY_CENTS + SAVINGS_BENEFIT_CENTS)
  const table = [
    [`1. Januar bis 31. Dezember ${year}`, 'Betrag'],
    ['Bruttoarbeitslohn', formatCents(grossCents)],
    ...listDeductions(grossCents).map(({ label, cents }) => [label, formatCents(cents)]),
  ]
  return {
    deliveredAt: getRelativeDate(dayOffset),
    subject: `Lohnsteuerbescheinigung ${year}`,
    body: formatBody('anbei erhalten Sie die Bescheinigung für Ihre Steuererklärung.'),
    folderName: 'Steuer',
    files: [
      {
        fileName: `Lohnsteuerbescheinigung-${year}.pdf`,
        blocks: [
          'Die folgenden Daten haben wir elektronisch an die Finanzverwaltung übermittelt.',
          { table },
        ],
      },
    ],
  }
}
