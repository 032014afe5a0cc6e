import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BottomSheet } from '@/components/BottomSheet'
import { FileTypeTile } from '@/components/documents/FileTypeTile'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { Spinner } from '@/components/Spinner'
import { useCancellableAction } from '@/hooks/useCancellableAction'
import { formatFileSize } from '@/i18n/formatNumber'
import type { Attachment, Message } from '@/sdk/generated/client'
import { shareAttachment, shareEvidence, shareMessageBody } from '@/services/export/messageExport'

type Props = { message: Message; onDismiss: () => void }

type ShareOption = {
  id: string
  title: string
  subtitle: string
  leading: ReactNode
  shareFile: (signal: AbortSignal) => Promise<void>
}

/** Offers each attachment, the text and the whole evidence to the system's share sheet. */
export function ShareSheet({ message, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { runAction, isPending } = useCancellableAction()
  const [selectedId, setSelectedId] = useState<string>()

  async function shareOrWarn(attachment: Attachment, signal: AbortSignal): Promise<void> {
    const integrity = await shareAttachment(message.id, attachment, signal)
    if (integrity === 'verified' || signal.aborted) return
    // The viewer explains the alteration, and can still share the file.
    navigation.navigate('AttachmentViewer', { messageId: message.id, attachmentId: attachment.id })
  }

  const options = message.attachments.map((attachment): ShareOption => ({
    id: attachment.id,
    title: attachment.fileName,
    subtitle: formatFileSize(attachment.sizeBytes),
    leading: <FileTypeTile mimeType={attachment.mimeType} />,
    shareFile: (signal) => shareOrWarn(attachment, signal),
  }))
  if (message.body) {
    options.push({
      id: 'body',
      title: t('message.shareText'),
      subtitle: t('message.shareTextDetail'),
      leading: <IconTile icon="text-box-outline" />,
      shareFile: (signal) => shareMessageBody(message, signal),
    })
  }
  options.push({
    id: 'evidence',
    title: t('message.shareEvidence'),
    subtitle: t('message.shareEvidenceDetail'),
    leading: <IconTile icon="seal" tone="accent" />,
    shareFile: (signal) => shareEvidence(message, { signal }),
  })

  return (
    <BottomSheet isVisible title={t('message.share')} onDismiss={onDismiss}>
      {options.map(({ id, shareFile, ...rowProps }) => (
        <ListRow
          key={id}
          {...rowProps}
          titleLineCount={3}
          accessory={isPending && id === selectedId && <Spinner />}
          onPress={() => {
            setSelectedId(id)
            runAction((signal) => shareFile(signal).then(onDismiss))
          }}
        />
      ))}
    </BottomSheet>
  )
}
