import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { MissingMessageScreen } from '@/components/documents/MissingMessageScreen'
import type { IconAction } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { toStoredDocument } from '@/services/attachments/downloads'
import { shareStoredFile } from '@/services/attachments/sharing'
import { showError } from '@/services/toasts'
import { downloadStore } from '@/store/downloadStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { CheckedDocument } from './CheckedDocument'
import { PendingDownload } from './PendingDownload'

/** Downloads, checks and shows one attachment of a delivered message. */
export function AttachmentViewerScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentViewer'>): ReactNode {
  const { t } = useTranslation()
  const { messageId, attachmentId } = route.params
  const attachment = useMailboxStore((state) =>
    state.messagesById.get(messageId)?.attachments.find(({ id }) => id === attachmentId),
  )
  const isDownloaded = downloadStore.useStore((state) => state.records.has(attachmentId))
  if (!attachment) return <MissingMessageScreen title={t('viewer.title')} />

  const shareAction: IconAction = {
    icon: 'export-variant',
    label: t('common.share'),
    onPress: () => shareStoredFile(toStoredDocument(attachment)).catch(showError),
  }

  return (
    <Screen
      title={attachment.fileName}
      actions={isDownloaded ? [shareAction] : []}
      isScrollable={false}
      onClose={() => navigation.goBack()}
    >
      {isDownloaded ? (
        <CheckedDocument key={attachmentId} messageId={messageId} attachment={attachment} />
      ) : (
        <PendingDownload key={attachmentId} messageId={messageId} attachment={attachment} />
      )}
    </Screen>
  )
}
