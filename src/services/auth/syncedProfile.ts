import { SessionEndedError } from '@/sdk/errors'
import type { Profile } from '@/sdk/generated/client'
import { syncedProfileStore } from '@/store/syncedStores'

export function getSyncedProfile(): Profile {
  const profile = syncedProfileStore.getValue()
  if (!profile) throw new SessionEndedError()
  return profile
}

/** Records `changes` that the server has accepted without returning the profile. */
export function updateSyncedProfile(changes: Partial<Profile>): void {
  syncedProfileStore.saveValue({ ...getSyncedProfile(), ...changes })
}
