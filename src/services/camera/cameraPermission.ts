import { getPlatform } from '@/platform'
import type { PermissionStatus } from '@/platform/permissions'

import { runWithSystemUi } from '../lock/systemUi'

/** Shows the system's prompt, unless the member has already given a final answer. */
export async function requestCameraPermission(): Promise<PermissionStatus> {
  const { camera } = getPlatform()
  const status = await camera.getPermission()
  return status === 'undetermined' ? runWithSystemUi(camera.requestPermission) : status
}
