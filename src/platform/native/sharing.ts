import { shareAsync } from 'expo-sharing'

import type { Sharing } from '../system'
import { ignoreConcurrentCalls } from './concurrencyGuard'

function shareFile(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType })
}

export const sharing: Sharing = { shareFile: ignoreConcurrentCalls(shareFile, undefined) }
