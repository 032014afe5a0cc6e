import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import type { Message } from '@/sdk/generated/client'
import { downloadMessage, removeDownloads } from '@/services/attachments/downloads'
import { setReplyDismissed } from '@/services/messages/actions'
import { showError, showToast } from '@/services/toasts'
import { downloadStore } from '@/store/downloadStore'

type Props = { message: Message; onDelete: () => void; onDismiss: () => void }

/** The actions of a message that are not in its footer. */
export function ActionsSheet({ message, onDelete, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const attachmentIds = message.attachments.map(({ id }) => id)
  const downloadCount = downloadStore.useStore(
    ({ records }) => attachmentIds.filter((id) => records.has(id)).length,
  )

  function dismissAndReport(result: Promise<void>, successText: string): void {
    onDismiss()
    result.then(() => showToast({ type: 'success', text: successText }), showError)
  }

  function reopenReply(): void {
    onDismiss()
    setReplyDismissed(message.id, false)
  }

  function openOrganization(): void {
    onDismiss()
    navigation.navigate('Organization', { organizationId: message.organizationId })
  }

  return (
    <BottomSheet isVisible title={t('common.moreActions')} onDismiss={onDismiss}>
      {downloadCount < attachmentIds.length && (
        <ListRow
          icon="tray-arrow-down"
          title={t('message.download')}
          hasChevron={false}
          onPress={() => dismissAndReport(downloadMessage(message), t('message.downloaded'))}
        />
      )}
      {downloadCount > 0 && (
        <ListRow
          icon="tray-remove"
          title={t('message.removeDownload')}
          hasChevron={false}
          onPress={() =>
            dismissAndReport(removeDownloads(attachmentIds), t('message.downloadRemoved'))
          }
        />
      )}
      {message.replyDismissed && !message.repliedAt && (
        <ListRow
          icon="clock-outline"
          title={t('message.markOpen')}
          hasChevron={false}
          onPress={reopenReply}
        />
      )}
      <ListRow
        icon="office-building-outline"
        title={t('message.showOrganization')}
        onPress={openOrganization}
      />
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('message.delete')}
        subtitle={t('message.deleteDetail')}
        hasChevron={false}
        onPress={onDelete}
      />
    </BottomSheet>
  )
}
