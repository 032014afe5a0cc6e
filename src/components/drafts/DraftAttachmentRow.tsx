import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { formatFileSize } from '@/i18n/formatNumber'
import type { DraftAttachment } from '@/store/draftStore'

import { FileTypeTile } from '../documents/FileTypeTile'
import { ListRow } from '../ListRow'

type Props = { draftId: string; attachment: DraftAttachment; trailing?: ReactNode }

/** A file of a draft or an Outbox item, which opens its preview. */
export function DraftAttachmentRow({ draftId, attachment, trailing }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id: attachmentId, fileName, mimeType, sizeBytes, pageCount } = attachment
  const size = formatFileSize(sizeBytes)

  return (
    <ListRow
      title={fileName}
      titleLineCount={2}
      subtitle={pageCount ? t('compose.pagesAndSize', { count: pageCount, size }) : size}
      leading={<FileTypeTile mimeType={mimeType} />}
      trailing={trailing}
      onPress={() => navigation.navigate('AttachmentPreview', { draftId, attachmentId })}
    />
  )
}
