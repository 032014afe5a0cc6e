import { i18n } from '@/i18n'
import { formatCalendarDate } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'
import { needsReply } from '@/services/messages/actions'
import { countDaysBetween } from '@/services/messages/calendar'

import type { IconName } from '../Icon'
import type { Tone } from '../theme/tones'

/** A due date further away than this is ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 180

export type MessageListVariant = 'inbox' | 'sent' | 'archive'

type Chip = { label: string; tone: Tone; icon: IconName }
type RowContext = { variant: MessageListVariant; today: string; folderName?: string }

export function getReplyChip(message: Message, today: string, isDetailed = false): Chip | null {
  if (message.repliedAt) return { label: i18n.t('inbox.replied'), tone: 'neutral', icon: 'reply' }
  if (!message.replyDueOn || !needsReply(message)) return null

  const remainingDays = countDaysBetween(today, message.replyDueOn)
  const needsYear = Math.abs(remainingDays) > MAX_DAYS_WITHOUT_YEAR
  const dayStyle = isDetailed ? 'long' : 'short'
  const date = formatCalendarDate(message.replyDueOn, needsYear ? 'full' : dayStyle)
  if (remainingDays < 0) {
    const label = i18n.t('inbox.replyOverdue', { date })
    return { label, tone: 'danger', icon: 'clock-alert-outline' }
  }

  const dueChip = { tone: 'warning', icon: 'clock-outline' } as const
  if (remainingDays === 0) return { ...dueChip, label: i18n.t('inbox.replyToday') }
  const label = isDetailed
    ? i18n.t('inbox.replyByDetailed', { date, count: remainingDays })
    : i18n.t('inbox.replyBy', { date })
  return { ...dueChip, label }
}

function getOutboundChip(message: Message, variant: MessageListVariant): Chip {
  if (variant !== 'sent') return { label: i18n.t('inbox.sent'), tone: 'neutral', icon: 'send' }
  return message.readAt
    ? { label: i18n.t('inbox.read'), tone: 'success', icon: 'check-all' }
    : { label: i18n.t('inbox.delivered'), tone: 'success', icon: 'check' }
}

export function listRowChips(message: Message, { variant, today, folderName }: RowContext): Chip[] {
  const isOutbound = message.direction === 'outbound'
  const statusChip = isOutbound ? getOutboundChip(message, variant) : getReplyChip(message, today)
  const chips = statusChip ? [statusChip] : []
  if (variant === 'archive' && folderName) {
    chips.push({ label: folderName, tone: 'primary', icon: 'folder-outline' })
  }
  return chips
}
