import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function DevicesScreen(): ReactNode {
  return <Screen title="Devices" />
}
