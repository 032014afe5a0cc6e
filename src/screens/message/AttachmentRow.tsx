import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FileTypeTile } from '@/components/documents/FileTypeTile'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { formatFileSize } from '@/i18n/formatNumber'
import type { Attachment } from '@/sdk/generated/client'
import { cancelDownload, downloadAttachment } from '@/services/attachments/downloads'
import { showError } from '@/services/toasts'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { downloadStore, useDownloadProgressStore } from '@/store/downloadStore'

const STATUS_STYLES = {
  verified: { icon: 'check-decagram', tone: 'success' },
  altered: { icon: 'alert', tone: 'danger' },
  downloading: { icon: 'arrow-down', tone: 'primary' },
  notDownloaded: { icon: 'cloud-off-outline', tone: 'warning' },
} as const

type Props = { messageId: string; attachment: Attachment }

/** An attachment with its download state. It opens the viewer. */
export function AttachmentRow({ messageId, attachment }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id: attachmentId, fileName } = attachment
  const download = downloadStore.useStore((state) => state.records.get(attachmentId))
  const progress = useDownloadProgressStore((state) => state[attachmentId])
  const isOffline = useConnectivityStore(selectIsOffline)

  const idleStatus = download?.integrity ?? (isOffline ? 'notDownloaded' : null)
  const status = progress === undefined ? idleStatus : 'downloading'
  const statusText = status && t(`viewer.${status}`)
  const size = formatFileSize(attachment.sizeBytes)

  function renderButton(): ReactNode {
    if (status === 'downloading') {
      return (
        <IconButton
          icon="close"
          label={t('message.cancelDownload', { fileName })}
          onPress={() => cancelDownload(attachmentId)}
        />
      )
    }
    if (status) return null
    return (
      <IconButton
        icon="tray-arrow-down"
        tone="primary"
        label={t('message.downloadFile', { fileName })}
        onPress={() => void downloadAttachment(messageId, attachment).catch(showError)}
      />
    )
  }

  return (
    <View>
      <ListRow
        title={fileName}
        titleLineCount={2}
        subtitle={
          <>
            {status ? `${size} · ` : size}
            {status && (
              <Text variant="caption" weight="semibold" tone={STATUS_STYLES[status].tone}>
                <Icon
                  name={STATUS_STYLES[status].icon}
                  size={13}
                  tone={STATUS_STYLES[status].tone}
                />
                {`\u00a0${statusText}`}
              </Text>
            )}
          </>
        }
        accessibilityLabel={[fileName, size, statusText].filter(Boolean).join(', ')}
        leading={<FileTypeTile mimeType={attachment.mimeType} />}
        trailing={renderButton()}
        onPress={() => navigation.navigate('AttachmentViewer', { messageId, attachmentId })}
      />
      {progress !== undefined && (
        <View className="px-3.5 pb-3">
          <ProgressBar progress={progress} label={fileName} />
        </View>
      )}
    </View>
  )
}
