import type { ReactNode } from 'react'

import { TabScreen } from '@/components/mailbox/TabScreen'

export function SentScreen(): ReactNode {
  return <TabScreen title="Sent" />
}
