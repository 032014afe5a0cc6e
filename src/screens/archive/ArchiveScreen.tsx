import type { ReactNode } from 'react'

import { TabScreen } from '@/components/mailbox/TabScreen'

export function ArchiveScreen(): ReactNode {
  return <TabScreen title="Archive" />
}
