import { create } from 'zustand'

import { getPlatform } from '@/platform'

const STORAGE_ID = 'device'
const STORAGE_KEY = 'preferences'

type Preferences = { isDiagnosticsEnabled: boolean }

/** Settings of this phone. They hold nothing personal and outlast a sign-out. */
export const usePreferencesStore = create<Preferences>(() => ({ isDiagnosticsEnabled: true }))

export function loadPreferences(): void {
  const json = getPlatform().keyValueStorage.openStorage(STORAGE_ID).getItem(STORAGE_KEY)
  usePreferencesStore.setState(
    json ? (JSON.parse(json) as Preferences) : usePreferencesStore.getInitialState(),
  )
}

export function savePreferences(preferences: Preferences): void {
  getPlatform()
    .keyValueStorage.openStorage(STORAGE_ID)
    .setItem(STORAGE_KEY, JSON.stringify(preferences))
  usePreferencesStore.setState(preferences)
}
