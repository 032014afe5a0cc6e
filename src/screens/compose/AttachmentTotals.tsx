import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { MAX_ATTACHMENT_COUNT, MAX_MESSAGE_SIZE_BYTES } from '@/config/attachmentPolicy'
import { formatFileSize } from '@/i18n/formatNumber'
import { getTotalSizeBytes } from '@/services/drafts/attachments'
import type { DraftAttachment } from '@/store/draftStore'

/** The count and size of the attachments against their limits. */
export function AttachmentTotals({ attachments }: { attachments: DraftAttachment[] }): ReactNode {
  const { t } = useTranslation()
  const sizeBytes = getTotalSizeBytes(attachments)

  return (
    <View className="gap-1.5 px-3.5 pb-3 pt-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {t('compose.fileCount', {
            fileCount: attachments.length,
            maxFileCount: MAX_ATTACHMENT_COUNT,
          })}
        </Text>
        <Text variant="caption" tone="muted">
          {t('compose.totalSize', {
            size: formatFileSize(sizeBytes),
            maxSize: formatFileSize(MAX_MESSAGE_SIZE_BYTES),
          })}
        </Text>
      </View>
      <ProgressBar
        label={t('compose.totalSizeLabel')}
        progress={sizeBytes / MAX_MESSAGE_SIZE_BYTES}
      />
    </View>
  )
}
