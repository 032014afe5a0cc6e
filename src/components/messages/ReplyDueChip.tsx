import type { ReactNode } from 'react'

import { useToday } from '@/hooks/useToday'
import type { Message } from '@/sdk/generated/client'

import { StatusChip } from '../StatusChip'
import { getReplyChip } from './messageChips'

type Props = {
  message: Message
  /** Spells out the month and adds the remaining days. */
  isDetailed?: boolean
}

/** Says that a reply is due, overdue or sent. Renders nothing for any other message. */
export function ReplyDueChip({ message, isDetailed }: Props): ReactNode {
  const chip = getReplyChip(message, useToday(), isDetailed)
  return chip && <StatusChip {...chip} />
}
