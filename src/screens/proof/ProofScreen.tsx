import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { MissingMessageScreen } from '@/components/documents/MissingMessageScreen'
import type { ScreenProps } from '@/navigation/routes'
import { useMailboxStore } from '@/store/mailboxStore'

import { MessageProof } from './MessageProof'

/** The proof of delivery of a received or sent message. */
export function ProofScreen({ navigation, route }: ScreenProps<'Proof'>): ReactNode {
  const { t } = useTranslation()
  const message = useMailboxStore((state) => state.messagesById.get(route.params.messageId))
  if (!message) return <MissingMessageScreen title={t('proof.title')} />

  return <MessageProof key={message.id} message={message} onBack={() => navigation.goBack()} />
}
