import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ProgressBar } from '@/components/ProgressBar'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { useUploadProgressStore, type OutboxItem } from '@/store/outboxStore'

const CHIP_STYLES = {
  queued: { tone: 'neutral', icon: 'clock-outline' },
  uploading: { tone: 'primary', icon: 'arrow-up' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
} as const

type Props = { status: OutboxItem['status']; explanation: string | null }

/** An Outbox item's chip, with the upload's progress or the reason for waiting. */
export function OutboxStatus({ status, explanation }: Props): ReactNode {
  const { t } = useTranslation()
  const isUploading = status === 'uploading'
  const percent = useUploadProgressStore((state) => (isUploading ? state.percent : 0))
  const statusText = t(`outbox.statuses.${status}`)

  return (
    <>
      <StatusChip
        {...CHIP_STYLES[status]}
        label={isUploading ? t('outbox.uploadingPercent', { percent }) : statusText}
      />
      {isUploading && <ProgressBar label={statusText} progress={percent / 100} />}
      {explanation ? (
        <Text variant="caption" tone="muted">
          {explanation}
        </Text>
      ) : null}
    </>
  )
}
