import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function MessageScreen(): ReactNode {
  return <Screen title="Message" />
}
