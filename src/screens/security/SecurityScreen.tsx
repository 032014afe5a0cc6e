import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function SecurityScreen(): ReactNode {
  return <Screen title="Security" />
}
