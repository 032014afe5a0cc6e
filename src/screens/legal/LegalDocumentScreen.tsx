import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function LegalDocumentScreen(): ReactNode {
  return <Screen title="LegalDocument" />
}
