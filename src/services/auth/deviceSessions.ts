import { queryOptions } from '@tanstack/react-query'

import { api } from '@/sdk/api'
import { hasErrorCode } from '@/sdk/errors'
import type { Session } from '@/sdk/generated/client'
import { queryClient } from '@/sdk/queryClient'

async function listSessions(): Promise<Session[]> {
  const { sessions } = await api.listSessions()
  return sessions.sort((first, second) => second.lastUsedAt.localeCompare(first.lastUsedAt))
}

export const sessionsQuery = queryOptions({ queryKey: ['sessions'], queryFn: listSessions })

export async function revokeSession(sessionId: string): Promise<void> {
  try {
    await api.revokeSession(sessionId)
  } catch (error) {
    // An earlier attempt or the device itself has already ended the session.
    if (!hasErrorCode(error, 'not_found')) throw error
  }
  queryClient.setQueryData(sessionsQuery.queryKey, (sessions) =>
    sessions?.filter(({ id }) => id !== sessionId),
  )
}
