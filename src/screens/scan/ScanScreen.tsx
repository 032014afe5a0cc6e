import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog'
import type { ScreenProps } from '@/navigation/routes'
import { createScanSession } from '@/services/scan/scanSession'

import { BuildProgressDialog } from './BuildProgressDialog'
import { PageCapture } from './PageCapture'
import { PageEditor } from './PageEditor'
import { useScanAttachment } from './useScanAttachment'

/** Photographs pages and attaches them to a draft as one PDF. */
export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation()
  const [session] = useState(createScanSession)
  useEffect(() => session.open(), [session])
  const { pages } = useStore(session.store)
  const [selectedPageId, setSelectedPageId] = useState<string | null>(null)
  const selectedPage = pages.find(({ id }) => id === selectedPageId)
  const { attachPages, attachFiles, progressIndex, isAttached } = useScanAttachment(
    route.params.draftId,
  )

  return (
    <>
      {selectedPage ? (
        <PageEditor
          session={session}
          page={selectedPage}
          pageNumber={pages.indexOf(selectedPage) + 1}
          onSelectPage={setSelectedPageId}
          onClose={() => setSelectedPageId(null)}
        />
      ) : (
        <PageCapture
          pages={pages}
          onCapture={session.addPage}
          onSelectPage={setSelectedPageId}
          onDone={() => attachPages(pages)}
          onChooseFile={attachFiles}
        />
      )}
      {progressIndex !== null && (
        <BuildProgressDialog pageNumber={progressIndex + 1} pageCount={pages.length} />
      )}
      <UnsavedChangesDialog
        hasChanges={pages.length > 0 && !isAttached}
        icon="trash-can-outline"
        title={t('scan.discardTitle', { count: pages.length })}
        text={t('scan.discardText')}
        cancelLabel={t('scan.keepScanning')}
      />
    </>
  )
}
