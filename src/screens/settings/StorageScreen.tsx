import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function StorageScreen(): ReactNode {
  return <Screen title="Storage" />
}
