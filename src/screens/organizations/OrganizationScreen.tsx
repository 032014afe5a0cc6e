import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function OrganizationScreen(): ReactNode {
  return <Screen title="Organization" />
}
