import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { api } from '@/sdk/api'
import type { StorageUsage } from '@/sdk/generated/client'

/** The size of the member's archive on the server. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useQuery({ queryKey: ['storageUsage'], queryFn: api.getStorageUsage })
}
