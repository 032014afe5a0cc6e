import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import type { Message } from '@/sdk/generated/client'
import { findReceipt } from '@/services/receipts/checks'
import { decodeReceipt } from '@/services/receipts/signatures'

import type { CheckedEvidence } from './useCheckedEvidence'

/** Only evidence that has passed both checks gets the gold seal. */
const SEALS = {
  passed: { icon: 'check-decagram', tone: 'accentSolid' },
  failed: { icon: 'alert-decagram', tone: 'dangerSolid' },
  notRun: { icon: 'decagram-outline', tone: 'neutral' },
} as const

type Props = CheckedEvidence & { message: Message }

/** The seal, the status, and the parties and files as the delivery receipt names them. */
export function ProofSummary({ message, evidence, checks }: Props): ReactNode {
  const { t } = useTranslation()
  const deliveryReceipt = findReceipt(evidence, 'delivered')
  const claims = deliveryReceipt && decodeReceipt(deliveryReceipt)?.claims
  const hasFailed = checks.status === 'failed'
  const statusKey = findReceipt(evidence, 'read') ? 'proof.deliveredAndRead' : 'proof.delivered'
  const isInbound = claims?.direction === 'inbound'

  function renderFact(label: string, value: string): ReactNode {
    return (
      <View accessible className="flex-row items-baseline gap-2">
        <View className="min-w-[50px]">
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
        <Text weight="semibold" className="flex-1">
          {value}
        </Text>
      </View>
    )
  }

  return (
    <Card variant={checks.status === 'passed' ? 'highlighted' : 'panel'} className="gap-2.5">
      <View className="items-center">
        <IconTile shape="circle" size={68} {...SEALS[checks.status]} />
      </View>
      <View className="gap-1">
        <Text
          role="heading"
          variant="title"
          tone={hasFailed ? 'danger' : 'text'}
          className="text-center"
        >
          {t(hasFailed ? 'proof.checkFailed' : statusKey)}
        </Text>
        <Text tone="muted" className="text-center">
          {message.subject}
        </Text>
      </View>
      {claims && (
        <View className="gap-[3px] rounded-input bg-inset px-3 py-2.5">
          {renderFact(t('proof.sender'), isInbound ? claims.organizationName : claims.displayName)}
          {renderFact(
            t('proof.recipient'),
            isInbound ? claims.displayName : claims.organizationName,
          )}
          {claims.attachments.length > 0 &&
            renderFact(
              t('proof.files', { count: claims.attachments.length }),
              claims.attachments.map(({ fileName }) => fileName).join('\n'),
            )}
        </View>
      )}
    </Card>
  )
}
