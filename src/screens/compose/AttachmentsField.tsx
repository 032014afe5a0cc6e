import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/Banner'
import { CardList } from '@/components/CardList'
import { DraftAttachmentRow } from '@/components/drafts/DraftAttachmentRow'
import { ErrorText } from '@/components/ErrorText'
import { IconButton } from '@/components/IconButton'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import { MAX_ATTACHMENT_COUNT, MAX_FILE_SIZE_BYTES } from '@/config/attachmentPolicy'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { formatFileSize } from '@/i18n/formatNumber'
import { removeDraftAttachment } from '@/services/drafts/attachments'
import type { Draft } from '@/store/draftStore'

import { AttachmentTotals } from './AttachmentTotals'
import { SourceTile } from './SourceTile'
import type { AttachAction } from './useAttachAction'

type Props = { draft: Draft; attachAction: AttachAction; error?: string }

/** The three sources of attachments, and the attached files. */
export function AttachmentsField({ draft, attachAction, error }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id: draftId, attachments } = draft
  const { attachFrom, pendingSource, rejectionText, clearRejection } = attachAction
  const isDisabled = pendingSource !== null || attachments.length >= MAX_ATTACHMENT_COUNT
  useAnnouncement(rejectionText)

  function openScanner(): void {
    clearRejection()
    navigation.navigate('Scan', { draftId })
  }

  function removeAttachment(attachmentId: string): void {
    clearRejection()
    removeDraftAttachment(draftId, attachmentId)
  }

  return (
    <>
      <SectionHeader title={t('compose.attachments')} />
      <View className="flex-row flex-wrap gap-2.5">
        <SourceTile
          icon="line-scan"
          label={t('compose.scan')}
          isDisabled={isDisabled}
          onPress={openScanner}
        />
        <SourceTile
          icon="file-outline"
          label={t('compose.files')}
          isLoading={pendingSource === 'files'}
          isDisabled={isDisabled}
          onPress={() => attachFrom('files')}
        />
        <SourceTile
          icon="image-outline"
          label={t('compose.photos')}
          isLoading={pendingSource === 'photos'}
          isDisabled={isDisabled}
          onPress={() => attachFrom('photos')}
        />
      </View>
      {rejectionText ? (
        <Banner isInline tone="danger" icon="alert-circle-outline" text={rejectionText} />
      ) : (
        <ErrorText message={error} className="px-0.5" />
      )}
      {attachments.length === 0 ? (
        <Text variant="caption" tone="muted" className="px-0.5 pb-1">
          {t('compose.attachmentHint', {
            maxFileCount: MAX_ATTACHMENT_COUNT,
            maxFileSize: formatFileSize(MAX_FILE_SIZE_BYTES),
          })}
        </Text>
      ) : (
        <CardList>
          {attachments.map((attachment) => (
            <DraftAttachmentRow
              key={attachment.id}
              draftId={draftId}
              attachment={attachment}
              trailing={
                <IconButton
                  icon="close"
                  label={t('compose.removeAttachment', { fileName: attachment.fileName })}
                  onPress={() => removeAttachment(attachment.id)}
                />
              }
            />
          ))}
          <AttachmentTotals attachments={attachments} />
        </CardList>
      )}
    </>
  )
}
