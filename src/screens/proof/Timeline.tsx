import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { formatExactDateTime } from '@/i18n/formatDate'
import type { Message } from '@/sdk/generated/client'
import { findReceipt } from '@/services/receipts/checks'

import { StatusRow } from './StatusRow'
import type { CheckedEvidence } from './useCheckedEvidence'

type Props = CheckedEvidence & { message: Message }

/** The times of delivery and opening. They are green only when both checks have passed. */
export function Timeline({ message, evidence, checks }: Props): ReactNode {
  const { t } = useTranslation()
  const readReceipt = findReceipt(evidence, 'read')
  const tone = checks.status === 'passed' ? 'success' : 'neutral'

  return (
    <CardList>
      <StatusRow
        icon="check"
        tone={tone}
        title={t('proof.delivered')}
        text={formatExactDateTime(message.deliveredAt)}
      />
      {readReceipt ? (
        <StatusRow
          icon="check-all"
          tone={tone}
          title={t('proof.openedBy')}
          text={formatExactDateTime(readReceipt.at)}
        />
      ) : (
        <StatusRow
          icon="clock-outline"
          tone="neutral"
          title={t(message.readAt ? 'proof.opened' : 'proof.notOpened')}
          text={t(message.readAt ? 'proof.readReceiptPending' : 'proof.notOpenedText')}
        />
      )}
    </CardList>
  )
}
