import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function ComposeScreen(): ReactNode {
  return <Screen title="Compose" />
}
