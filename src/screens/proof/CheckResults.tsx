import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import type { IconName } from '@/components/Icon'
import type { Message } from '@/sdk/generated/client'
import type { CheckStatus } from '@/services/receipts/checks'

import { StatusRow, type StatusRowProps } from './StatusRow'
import { TechnicalDetails } from './TechnicalDetails'
import type { CheckedEvidence } from './useCheckedEvidence'

type Props = CheckedEvidence & { message: Message }

function getAppearance(
  status: CheckStatus,
  passedIcon: IconName,
): Pick<StatusRowProps, 'icon' | 'tone'> {
  if (status === 'passed') return { icon: passedIcon, tone: 'success' }
  return status === 'failed' ? { icon: 'alert', tone: 'danger' } : { icon: 'help', tone: 'neutral' }
}

/** The two checks, each with what it covered or what differs. */
export function CheckResults({ message, evidence, checks }: Props): ReactNode {
  const { t } = useTranslation()
  const { content, signature } = checks
  const contentTexts: Record<CheckStatus, string> = {
    passed: t('proof.contentPassed', { count: message.attachments.length }),
    notRun: t('proof.contentNotRun'),
    failed: [
      ...content.differences.map((difference) => t(`proof.differences.${difference}`)),
      ...content.alteredDownloads.map(({ fileName }) => t('proof.alteredDownload', { fileName })),
    ].join('\n'),
  }

  return (
    <CardList>
      <StatusRow
        {...getAppearance(content.status, 'file-check-outline')}
        title={t(`proof.content.${content.status}`)}
        text={contentTexts[content.status]}
      />
      <StatusRow
        {...getAppearance(signature.status, 'seal')}
        title={t(`proof.signature.${signature.status}`)}
        text={t(`proof.signatureResults.${signature.result}`)}
      />
      <TechnicalDetails evidence={evidence} />
    </CardList>
  )
}
