import { type PermissionResponse, PermissionStatus as SystemPermissionStatus } from 'expo'

import type { PermissionStatus } from '../permissions'

/** Android reports `denied` even while it would still prompt, so `canAskAgain` decides. */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.status === SystemPermissionStatus.GRANTED) return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}
