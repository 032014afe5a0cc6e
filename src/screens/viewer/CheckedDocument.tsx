import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { DocumentView } from '@/components/documents/DocumentView'
import { ProgressBar } from '@/components/ProgressBar'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { Attachment } from '@/sdk/generated/client'
import {
  cancelDownload,
  downloadAttachment,
  toStoredDocument,
} from '@/services/attachments/downloads'
import { checkIntegrity } from '@/services/attachments/integrity'
import { showError } from '@/services/toasts'
import { useDownloadProgressStore, type Integrity } from '@/store/downloadStore'

type Props = { messageId: string; attachment: Attachment }

/** A downloaded attachment under the result of hashing the very bytes that are shown. */
export function CheckedDocument({ messageId, attachment }: Props): ReactNode {
  const { t } = useTranslation()
  const progress = useDownloadProgressStore((state) => state[attachment.id])
  const [integrity, setIntegrity] = useState<Integrity | null>(null)
  const [replacementCount, setReplacementCount] = useState(0)
  useAnnouncement(integrity === 'altered' ? t('viewer.alteredText') : null)

  async function replaceDownload(): Promise<void> {
    await downloadAttachment(messageId, attachment)
    setIntegrity(null)
    setReplacementCount((count) => count + 1)
  }

  const alteredAction =
    progress === undefined
      ? { label: t('viewer.downloadAgain'), onPress: () => void replaceDownload().catch(showError) }
      : { label: t('common.cancel'), onPress: () => cancelDownload(attachment.id) }

  return (
    <>
      {integrity === 'verified' && (
        <Banner tone="success" icon="check-decagram" text={t('viewer.verifiedText')} />
      )}
      {integrity === 'altered' && (
        <Banner
          tone="dangerSolid"
          icon="alert"
          title={t('viewer.altered')}
          text={t('viewer.alteredText')}
          action={alteredAction}
        />
      )}
      {progress !== undefined && (
        <ProgressBar progress={progress} label={t('viewer.downloading')} />
      )}
      <DocumentView
        key={replacementCount}
        file={toStoredDocument(attachment)}
        onDecrypt={(copy) => setIntegrity(checkIntegrity(attachment, copy))}
      />
    </>
  )
}
