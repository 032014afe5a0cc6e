import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { Session } from '@/sdk/generated/client'
import { sessionsQuery } from '@/services/auth/deviceSessions'

/** The signed-in devices, most recently used first. */
export function useSessions(): UseQueryResult<Session[]> {
  return useQuery(sessionsQuery)
}
