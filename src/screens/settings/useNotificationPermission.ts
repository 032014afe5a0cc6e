import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'

import { getPlatform } from '@/platform'
import type { PermissionStatus } from '@/platform/permissions'

/** The system's permission, read again whenever the app returns to the foreground. */
export function useNotificationPermission(): UseQueryResult<PermissionStatus> {
  const { pushService, lifecycle } = getPlatform()
  const query = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: pushService.getPermission,
  })
  const { refetch } = query

  useEffect(
    () =>
      lifecycle.onChange((isInForeground) => {
        if (isInForeground) void refetch()
      }),
    [lifecycle, refetch],
  )
  return query
}
