import { useState } from 'react'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import { getPlatform } from '@/platform'
import { AttachmentError, getAttachmentErrorText } from '@/services/drafts/attachmentError'
import {
  attachBodyAsPdf,
  attachPickedDocuments,
  attachPickedPhotos,
} from '@/services/drafts/attachments'
import { showError } from '@/services/toasts'

const ATTACH_FUNCTIONS = {
  files: attachPickedDocuments,
  photos: attachPickedPhotos,
  body: attachBodyAsPdf,
}

type Source = keyof typeof ATTACH_FUNCTIONS

export type AttachAction = {
  attachFrom: (source: Source) => void
  pendingSource: Source | null
  rejectionText: string | null
  clearRejection: () => void
}

/** Attaches from one source at a time, and keeps the reasons for refused files. */
export function useAttachAction(draftId: string): AttachAction {
  const [pendingSource, setPendingSource] = useState<Source | null>(null)
  const [rejectionText, setRejectionText] = useState<string | null>(null)
  const clearRejection = (): void => setRejectionText(null)

  const { runAction: attachFrom } = useAsyncAction(async (source: Source) => {
    clearRejection()
    setPendingSource(source)
    try {
      await ATTACH_FUNCTIONS[source](draftId)
    } catch (error) {
      if (!(error instanceof AttachmentError)) return showError(error)
      getPlatform().haptics.signalError()
      setRejectionText(getAttachmentErrorText(error))
    } finally {
      setPendingSource(null)
    }
  })

  return { attachFrom, pendingSource, rejectionText, clearRejection }
}
