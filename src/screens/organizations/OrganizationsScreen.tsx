import type { ReactNode } from 'react'

import { TabScreen } from '@/components/mailbox/TabScreen'

export function OrganizationsScreen(): ReactNode {
  return <TabScreen title="Organizations" />
}
