import { create } from 'zustand'

import type { RootStackParamList } from '@/navigation/routes'

type PendingRoute =
  | { name: 'Message'; params: RootStackParamList['Message'] }
  | { name: 'LinkOrganization'; params: RootStackParamList['LinkOrganization'] }
  | { name: 'Tabs'; params: RootStackParamList['Tabs'] }

/** The target of a link or notification. It opens once the member is signed in and unlocked. */
export const usePendingRouteStore = create<{ route: PendingRoute | null }>(() => ({ route: null }))
