import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Card } from '@/components/Card'
import { MessageSummary } from '@/components/messages/MessageSummary'
import { useRecipient } from '@/hooks/useRecipient'
import type { Draft } from '@/store/draftStore'

type Props = PropsWithChildren<{
  draft: Draft
  /** What `children` show, for screen readers. */
  statusTexts: (string | null)[]
  actions?: ReactNode
  onPress: () => void
}>

/** The card of a draft or an Outbox item. */
export function UnsentCard({ draft, statusTexts, actions, onPress, children }: Props): ReactNode {
  const { t } = useTranslation()
  const recipient = useRecipient(draft)
  const subject = draft.subject.trim() || t('outbox.noSubject')
  const recipientText = recipient && t('inbox.direction.outbound', { name: recipient.name })

  return (
    <Card variant="unpadded">
      <Pressable
        role="button"
        aria-label={[recipientText, subject, ...statusTexts].filter(Boolean).join(', ')}
        className="p-3.5 active:opacity-70"
        onPress={onPress}
      >
        <MessageSummary
          organization={recipient}
          subject={subject}
          attachmentCount={draft.attachments.length}
          timestamp={draft.updatedAt}
        >
          {children}
        </MessageSummary>
      </Pressable>
      {actions ? <View className="-mt-1.5 pb-3.5 pl-[70px] pr-1">{actions}</View> : null}
    </Card>
  )
}
