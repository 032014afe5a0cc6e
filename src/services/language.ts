import { getLanguage, i18n, type Language } from '@/i18n'
import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { useMailboxStore } from '@/store/mailboxStore'

function getDeviceLanguage(): Language {
  return getPlatform().device.languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en'
}

function applyLanguage(): void {
  const language = useMailboxStore.getState().profile?.locale ?? getDeviceLanguage()
  if (language !== getLanguage()) void i18n.changeLanguage(language)
}

/** Keeps the app in the profile's language, or in the phone's while nobody is signed in. */
export function startLanguageSelection(): Unsubscribe {
  applyLanguage()
  return useMailboxStore.subscribe(applyLanguage)
}
