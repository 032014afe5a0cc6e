import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function OutboxItemScreen(): ReactNode {
  return <Screen title="OutboxItem" />
}
