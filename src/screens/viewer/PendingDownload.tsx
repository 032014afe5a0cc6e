import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DocumentState } from '@/components/documents/DocumentState'
import { TransferProgress } from '@/components/documents/TransferProgress'
import { formatFileSize } from '@/i18n/formatNumber'
import { CancelledError } from '@/sdk/errors'
import type { Attachment } from '@/sdk/generated/client'
import { cancelDownload, downloadAttachment } from '@/services/attachments/downloads'
import { reportError } from '@/services/diagnostics/reportError'
import { requestSync } from '@/services/sync/syncScheduler'
import { getErrorText } from '@/services/toasts'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useDownloadProgressStore } from '@/store/downloadStore'

type Props = { messageId: string; attachment: Attachment }

/** Downloads an attachment that is not on the phone, now or on reconnect, and shows the progress. */
export function PendingDownload({ messageId, attachment }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOffline = useConnectivityStore(selectIsOffline)
  const progress = useDownloadProgressStore((state) => state[attachment.id])
  const [errorText, setErrorText] = useState<string | null>(null)
  const isRunning = progress !== undefined

  function startDownload(): void {
    downloadAttachment(messageId, attachment).catch((error: unknown) => {
      reportError(error)
      if (!(error instanceof CancelledError)) setErrorText(getErrorText(error))
    })
  }

  function cancelAndClose(): void {
    cancelDownload(attachment.id)
    navigation.goBack()
  }

  const handleOnline = useEffectEvent(startDownload)
  useEffect(() => {
    if (!isOffline) handleOnline()
  }, [isOffline])

  if (!isRunning && isOffline) {
    return (
      <DocumentState
        icon="cloud-off-outline"
        tone="warning"
        title={t('viewer.notDownloaded')}
        text={t('viewer.notDownloadedText')}
        primaryAction={{ label: t('common.retry'), onPress: requestSync }}
      />
    )
  }
  if (!isRunning && errorText) {
    return (
      <DocumentState
        icon="alert-circle-outline"
        tone="danger"
        title={t('viewer.downloadFailedTitle')}
        text={errorText}
        primaryAction={{ label: t('common.retry'), onPress: startDownload }}
      />
    )
  }
  return (
    <DocumentState
      icon="tray-arrow-down"
      title={t('viewer.downloading')}
      secondaryAction={{ label: t('common.cancel'), onPress: cancelAndClose }}
    >
      <TransferProgress
        progress={progress ?? 0}
        caption={t('viewer.progress', {
          completed: formatFileSize((progress ?? 0) * attachment.sizeBytes),
          total: formatFileSize(attachment.sizeBytes),
        })}
      />
    </DocumentState>
  )
}
