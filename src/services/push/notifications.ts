import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'

import { runWithSystemUi } from '../lock/systemUi'
import { enqueueMutations } from '../mutations/enqueueMutations'

export async function enableNotifications(): Promise<boolean> {
  const token = await runWithSystemUi(getPlatform().pushService.register)
  enqueueMutations([{ type: 'updateProfile', changes: { pushEnabled: token !== null } }])
  return token !== null
}

export function startNotifications(): Unsubscribe {
  return () => {}
}
