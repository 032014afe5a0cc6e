import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { TransferProgress } from '@/components/documents/TransferProgress'
import { useCancellableAction } from '@/hooks/useCancellableAction'
import type { Message } from '@/sdk/generated/client'
import { estimateExportBytes } from '@/services/export/archiveExport'
import { shareEvidence } from '@/services/export/messageExport'

/** Downloads the evidence ZIP, with progress and Cancel, and opens the share sheet. */
export function ExportProofButton({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation()
  const { runAction, cancelAction, isPending } = useCancellableAction()
  const [completedBytes, setCompletedBytes] = useState(0)

  function exportEvidence(): void {
    setCompletedBytes(0)
    runAction((signal) =>
      shareEvidence(message, { signal, onProgress: (byteCount) => setCompletedBytes(byteCount) }),
    )
  }

  if (!isPending) {
    return <Button icon="export-variant" label={t('proof.export')} onPress={exportEvidence} />
  }
  return (
    <>
      <TransferProgress
        progress={completedBytes / estimateExportBytes([message])}
        caption={t('proof.exporting')}
      />
      <Button variant="text" label={t('common.cancel')} onPress={cancelAction} />
    </>
  )
}
