// Hermes lacks Intl.PluralRules.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { de } from './de'
import { en } from './en'

export type Language = 'de' | 'en'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources: { de: { translation: de }, en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text components interpret no markup, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
})

export function getLanguage(): Language {
  return i18n.resolvedLanguage === 'de' ? 'de' : 'en'
}
