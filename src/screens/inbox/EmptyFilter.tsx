import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import type { IconName } from '@/components/Icon'
import type { Organization } from '@/sdk/generated/client'
import type { InboxFilter } from '@/services/messages/inbox'

const FILTER_ICONS: Record<InboxFilter, IconName> = {
  all: 'mailbox-open-outline',
  unread: 'email-open-outline',
  needsReply: 'calendar-check-outline',
}

type Props = { filter: InboxFilter; sender: Organization | null; onReset: () => void }

/** Says that no message matches the Inbox's filters, and offers to reset them. */
export function EmptyFilter({ filter, sender, onReset }: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`inbox.noMatch.${filter}.title`)}
      text={
        sender
          ? t('inbox.organizationNote', { name: sender.name })
          : t(`inbox.noMatch.${filter}.text`)
      }
      primaryAction={{ variant: 'outlined', label: t('inbox.showAll'), onPress: onReset }}
    />
  )
}
