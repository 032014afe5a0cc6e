import { getLanguage, type Language } from './index'

const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' }

/** Returns a getter that calls `create` once per language; Intl constructors are slow on Hermes. */
export function cacheByLocale<Value>(create: (locale: string) => Value): () => Value {
  const cache: Partial<Record<Language, Value>> = {}
  return () => {
    const language = getLanguage()
    return (cache[language] ??= create(LOCALES[language]))
  }
}
