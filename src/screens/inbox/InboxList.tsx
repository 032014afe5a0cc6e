import { useMemo, useState, type ReactNode } from 'react'

import { MessageList } from '@/components/messages/MessageList'
import type { Organization } from '@/sdk/generated/client'
import { filterInbox, type InboxFilter } from '@/services/messages/inbox'
import { useMailboxStore } from '@/store/mailboxStore'

import { EmptyFilter } from './EmptyFilter'
import { InboxFilters } from './InboxFilters'

/** The inbound messages under their filter chips. */
export function InboxList(): ReactNode {
  const messages = useMailboxStore((state) => state.messages)
  const [filter, setFilter] = useState<InboxFilter>('all')
  const [sender, setSender] = useState<Organization | null>(null)
  const inbox = useMemo(() => filterInbox(messages, sender?.id ?? null), [messages, sender])

  function resetFilters(): void {
    setFilter('all')
    setSender(null)
  }

  return (
    <MessageList
      variant="inbox"
      messages={inbox[filter]}
      header={
        <InboxFilters
          inbox={inbox}
          filter={filter}
          sender={sender}
          onFilterChange={setFilter}
          onSenderChange={setSender}
        />
      }
      emptyState={<EmptyFilter filter={filter} sender={sender} onReset={resetFilters} />}
    />
  )
}
