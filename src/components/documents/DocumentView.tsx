import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ExportedFile } from '@/platform/files'
import { shareStoredFile } from '@/services/attachments/sharing'
import type { StoredDocument } from '@/services/attachments/storedFiles'
import { showError } from '@/services/toasts'

import type { Action } from '../ButtonBase'
import { Spinner } from '../Spinner'
import { DocumentState } from './DocumentState'
import { PdfDocument } from './PdfDocument'
import { useDecryptedFile } from './useDecryptedFile'
import { ZoomableImage } from './ZoomableImage'

type Props = {
  file: StoredDocument
  /** Receives the hash of the bytes that are about to be shown. */
  onDecrypt?: (copy: ExportedFile) => void
}

/** Shows a PDF or an image of the profile's file store. It fills a screen that does not scroll. */
export function DocumentView({ file, onDecrypt }: Props): ReactNode {
  const { t } = useTranslation()
  const { uri, hasFailed, retryDecryption } = useDecryptedFile(file, onDecrypt)
  const [unreadableUri, setUnreadableUri] = useState<string>()
  const shareAction: Action = {
    icon: 'export-variant',
    label: t('viewer.shareFile'),
    onPress: () => shareStoredFile(file).catch(showError),
  }

  if (hasFailed) {
    return (
      <DocumentState
        icon="alert-circle-outline"
        tone="danger"
        title={t('viewer.openFailedTitle')}
        text={t('viewer.openFailedText')}
        primaryAction={{ label: t('common.retry'), onPress: retryDecryption }}
      />
    )
  }
  if (!uri) {
    return (
      <View className="flex-1 items-center justify-center bg-viewer">
        <Spinner size="large" tone="white" />
      </View>
    )
  }
  if (uri === unreadableUri) {
    return (
      <DocumentState
        icon="file-alert-outline"
        tone="warning"
        title={t('viewer.unreadableTitle')}
        text={t('viewer.unreadableText')}
        primaryAction={shareAction}
      />
    )
  }

  const handleUnreadable = (): void => setUnreadableUri(uri)
  return file.mimeType === 'application/pdf' ? (
    <PdfDocument uri={uri} shareAction={shareAction} onUnreadable={handleUnreadable} />
  ) : (
    <ZoomableImage uri={uri} label={file.fileName} onUnreadable={handleUnreadable} />
  )
}
