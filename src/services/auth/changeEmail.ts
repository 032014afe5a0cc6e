import { api } from '@/sdk/api'

import { requestSync } from '../sync/syncScheduler'
import type { ChallengeAnswer } from './signIn'
import { updateSyncedProfile } from './syncedProfile'

/** `answer` holds the code that was mailed to `email`. */
export async function changeEmail(
  email: string,
  answer: ChallengeAnswer,
  pin: string,
): Promise<void> {
  try {
    await api.changeEmail({ ...answer, pin })
    updateSyncedProfile({ email })
  } finally {
    // The contact address can change with it, and a lost response leaves the outcome unknown.
    void requestSync()
  }
}
