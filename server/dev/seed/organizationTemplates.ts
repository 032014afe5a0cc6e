import { mdiHexagonMultiple, mdiRunFast, mdiShieldHalfFull, mdiWater } from '@mdi/js'

import type { Organization } from '../../src/modules/organizations/schemas.ts'
import type { Correspondent } from './documents/correspondent.ts'

export const TEMPLATE_NAMES = ['havelwerk', 'nordlicht', 'tsv', 'stadtwerke'] as const

export type TemplateName = (typeof TEMPLATE_NAMES)[number]

type OrganizationTemplate = Required<Correspondent> & Pick<Organization, 'category'>

/** All four are fictional; their phone numbers are from the ranges reserved for fiction. */
export const ORGANIZATION_TEMPLATES: Record<TemplateName, OrganizationTemplate> = {
  havelwerk: {
    name: 'Havelwerk GmbH',
    category: 'employer',
    addressLines: ['Am Werkhafen 12', '12345 Auental'],
    brand: { color: '#c2491a', iconPath: mdiHexagonMultiple },
    references: { Personalnummer: '10442', Abteilung: 'Personal', Telefon: '030 23125-410' },
    footerLines: ['Geschäftsführung: Dr. Jana Albers', 'Amtsgericht Auental, HRB 4711'],
  },
  nordlicht: {
    name: 'Nordlicht Versicherung',
    category: 'insurer',
    addressLines: ['Leuchtturmkai 8', '20457 Hamburg'],
    brand: { color: '#0e6e7a', iconPath: mdiShieldHalfFull },
    references: {
      Kundennummer: 'NL 4820 1177',
      Abteilung: 'Privatkunden',
      Telefon: '040 66969-200',
    },
    footerLines: ['Vorstand: Malte Petersen, Aylin Kaya', 'Sitz der Gesellschaft: Hamburg'],
  },
  tsv: {
    name: 'TSV Auental 1904',
    category: 'club',
    addressLines: ['Sportplatzweg 4', '12345 Auental'],
    brand: { color: '#2b7a3a', iconPath: mdiRunFast },
    references: { Mitgliedsnummer: '2318', Abteilung: 'Leichtathletik', Telefon: '030 23125-904' },
    footerLines: ['Vorsitz: Birgit Sommer', 'Amtsgericht Auental, VR 1904'],
  },
  stadtwerke: {
    name: 'Stadtwerke Auental',
    category: 'other',
    addressLines: ['Wasserturmstraße 2', '12345 Auental'],
    brand: { color: '#5645b8', iconPath: mdiWater },
    references: {
      Vertragskonto: '700 315 862',
      Abteilung: 'Kundenservice',
      Telefon: '030 23125-700',
    },
    footerLines: ['Geschäftsführung: Tobias Brandt', 'Amtsgericht Auental, HRB 815'],
  },
}

/** Returns the letterhead of the template in the same category, under the organization's name. */
export function toCorrespondent({ name, category }: Organization): Correspondent {
  const template = Object.values(ORGANIZATION_TEMPLATES).find(
    (candidate) => candidate.category === category,
  )
  return { ...(template ?? ORGANIZATION_TEMPLATES.stadtwerke), name }
}
