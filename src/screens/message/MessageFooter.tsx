import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FooterActions } from '@/components/FooterActions'
import type { IconAction } from '@/components/IconButton'
import type { Connection, Message } from '@/sdk/generated/client'

type Props = {
  message: Message
  /** The active connection to the message's organization, if there is one. */
  connection: Connection | undefined
  onMove: () => void
  onShare: () => void
}

/** Reply, Move and Share. Without an active connection, Share is the main action. */
export function MessageFooter({ message, connection, onMove, onShare }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const moveAction: IconAction = {
    icon: 'folder-move-outline',
    label: t('archive.moveToFolder'),
    onPress: onMove,
  }
  const shareAction: IconAction = {
    icon: 'export-variant',
    label: t('common.share'),
    onPress: onShare,
  }

  function getMainAction(): IconAction {
    if (!connection) return shareAction
    if (message.direction === 'outbound' || message.connectionId !== connection.id) {
      return {
        icon: 'pencil-outline',
        label: t('common.write'),
        onPress: () => navigation.navigate('Compose', { connectionId: connection.id }),
      }
    }
    return {
      icon: 'reply',
      label: t('message.reply'),
      onPress: () => navigation.navigate('Compose', { inReplyToId: message.id }),
    }
  }

  return (
    <FooterActions
      mainAction={getMainAction()}
      iconActions={connection ? [moveAction, shareAction] : [moveAction]}
    />
  )
}
