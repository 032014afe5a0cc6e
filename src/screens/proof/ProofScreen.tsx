import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function ProofScreen(): ReactNode {
  return <Screen title="Proof" />
}
