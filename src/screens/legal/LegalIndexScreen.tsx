import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function LegalIndexScreen(): ReactNode {
  return <Screen title="LegalIndex" />
}
