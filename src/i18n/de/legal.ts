import type { legal as english } from '../en/legal'

export const legal: typeof english = {
  title: 'Rechtliches',
  terms: 'Nutzungs\u00adbedingungen',
  privacy: 'Datenschutz\u00aderklärung',
  imprint: 'Impressum',
  errorTitle: 'Der Text ließ sich nicht laden',
}
