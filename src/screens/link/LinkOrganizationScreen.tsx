import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function LinkOrganizationScreen(): ReactNode {
  return <Screen title="LinkOrganization" />
}
