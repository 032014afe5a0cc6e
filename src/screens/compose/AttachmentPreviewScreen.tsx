import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { DocumentView } from '@/components/documents/DocumentView'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { shareStoredFile } from '@/services/attachments/sharing'
import { getDraftFileKey, isIntactCopy } from '@/services/drafts/attachmentFiles'
import { showError } from '@/services/toasts'
import { draftStore } from '@/store/draftStore'
import { outboxStore } from '@/store/outboxStore'

/** Shows and shares a file of a draft or an Outbox item. */
export function AttachmentPreviewScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentPreview'>): ReactNode {
  const { t } = useTranslation()
  const { draftId, attachmentId } = route.params
  const draft = draftStore.useStore((state) => state.records.get(draftId))
  const item = outboxStore.useStore((state) => state.records.get(draftId))
  const storedAttachment = (draft ?? item)?.attachments.find(({ id }) => id === attachmentId)
  const [attachment] = useState(storedAttachment)
  const [isAltered, setIsAltered] = useState(false)

  // A delivery removes the file. The screen below then shows the outcome.
  const isRemoved = storedAttachment === undefined
  useFocusEffect(
    useCallback(() => {
      if (isRemoved) navigation.goBack()
    }, [isRemoved, navigation]),
  )
  if (!attachment) return null

  const { fileName, mimeType, sha256 } = attachment
  const file = { fileKey: getDraftFileKey(attachmentId), fileName, mimeType }

  return (
    <Screen
      title={fileName}
      isScrollable={false}
      actions={[
        {
          icon: 'export-variant',
          label: t('common.share'),
          onPress: () => shareStoredFile(file).catch(showError),
        },
      ]}
      banner={
        isAltered && (
          <Banner tone="dangerSolid" icon="alert-outline" text={t('compose.previewAltered')} />
        )
      }
      onClose={() => navigation.goBack()}
    >
      <DocumentView file={file} onDecrypt={(copy) => setIsAltered(!isIntactCopy(copy, sha256))} />
    </Screen>
  )
}
