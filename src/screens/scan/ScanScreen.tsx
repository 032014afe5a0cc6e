import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function ScanScreen(): ReactNode {
  return <Screen title="Scan" />
}
