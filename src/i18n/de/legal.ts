import type { legal as english } from '../en/legal'

export const legal: typeof english = {
  title: 'Rechtliches',
  terms: 'Nutzungsbedingungen',
  privacy: 'Datenschutzerklärung',
  imprint: 'Impressum',
  errorTitle: 'Der Text ließ sich nicht laden',
}
