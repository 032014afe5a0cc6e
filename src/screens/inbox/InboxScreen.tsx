import type { ReactNode } from 'react'

import { TabScreen } from '@/components/mailbox/TabScreen'

export function InboxScreen(): ReactNode {
  return <TabScreen title="Inbox" />
}
