import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function InvitationScannerScreen(): ReactNode {
  return <Screen title="InvitationScanner" />
}
