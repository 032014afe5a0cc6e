import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'

import { AttachmentError, getAttachmentErrorText } from '@/services/drafts/attachmentError'
import { attachPickedDocuments } from '@/services/drafts/attachments'
import { attachScan } from '@/services/scan/attachScan'
import type { ScanPage } from '@/services/scan/scanSession'
import { showError, showToast } from '@/services/toasts'

type ScanAttachment = {
  attachPages: (pages: ScanPage[]) => Promise<void>
  attachFiles: () => Promise<void>
  /** The page that is being encoded, while the PDF is built. */
  progressIndex: number | null
  isAttached: boolean
}

function showAttachmentError(error: unknown): void {
  if (!(error instanceof AttachmentError)) return showError(error)
  showToast({ type: 'error', text: getAttachmentErrorText(error) })
}

/** Attaches the scan or picked files and then returns to the draft. A failure keeps the pages. */
export function useScanAttachment(draftId: string): ScanAttachment {
  const navigation = useNavigation()
  const [progressIndex, setProgressIndex] = useState<number | null>(null)
  const [isAttached, setIsAttached] = useState(false)

  // An effect, because the guard against leaving must first render with `isAttached`.
  useFocusEffect(
    useCallback(() => {
      if (isAttached) navigation.goBack()
    }, [isAttached, navigation]),
  )

  async function attachPages(pages: ScanPage[]): Promise<void> {
    try {
      await attachScan(draftId, pages, setProgressIndex)
      setIsAttached(true)
    } catch (error) {
      showAttachmentError(error)
    } finally {
      setProgressIndex(null)
    }
  }

  async function attachFiles(): Promise<void> {
    try {
      const fileCount = await attachPickedDocuments(draftId)
      setIsAttached(fileCount > 0)
    } catch (error) {
      showAttachmentError(error)
    }
  }

  return { attachPages, attachFiles, progressIndex, isAttached }
}
