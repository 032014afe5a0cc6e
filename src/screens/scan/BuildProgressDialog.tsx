import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '@/components/Dialog'
import { ProgressBar } from '@/components/ProgressBar'

type Props = { pageNumber: number; pageCount: number }

/** Blocks the scan while its pages become a PDF. */
export function BuildProgressDialog({ pageNumber, pageCount }: Props): ReactNode {
  const { t } = useTranslation()
  // Assembling the PDF is one more step after the last page.
  const stepCount = pageCount + 1

  return (
    <Dialog
      isVisible
      icon="file-document-outline"
      title={t('scan.building')}
      text={t('scan.pagePosition', { pageNumber, pageCount })}
      onDismiss={() => undefined}
    >
      <ProgressBar progress={pageNumber / stepCount} label={t('scan.building')} />
    </Dialog>
  )
}
