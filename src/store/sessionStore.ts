import { create } from 'zustand'

type SessionState = {
  /** `expired` is `signedOut` because the server ended the session; `failed` is a failed startup. */
  status: 'starting' | 'failed' | 'signedOut' | 'expired' | 'signedIn'
}

export const useSessionStore = create<SessionState>(() => ({ status: 'starting' }))
