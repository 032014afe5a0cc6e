import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { SkeletonRows } from '@/components/SkeletonRows'
import { Text } from '@/components/Text'
import type { Message } from '@/sdk/generated/client'
import { getErrorText } from '@/services/toasts'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { evidenceStore } from '@/store/evidenceStore'

import { CheckResults } from './CheckResults'
import { ExportProofButton } from './ExportProofButton'
import { ProofSummary } from './ProofSummary'
import { Timeline } from './Timeline'
import { useCheckedEvidence } from './useCheckedEvidence'

type Props = { message: Message; onBack: () => void }

/** The proof of a message that is in the mailbox, in its loading, failed and loaded states. */
export function MessageProof({ message, onBack }: Props): ReactNode {
  const { t } = useTranslation()
  const isOffline = useConnectivityStore(selectIsOffline)
  const isStored = evidenceStore.useStore((state) => state.records.has(message.id))
  const { result, loadError, reloadEvidence } = useCheckedEvidence(message)
  const retryAction = { label: t('common.retry'), onPress: reloadEvidence }

  function renderPendingState(): ReactNode {
    if (!isStored && isOffline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('proof.offlineTitle')}
          text={t('proof.offlineText')}
          primaryAction={retryAction}
        />
      )
    }
    if (!isStored && loadError) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('proof.failedTitle')}
          text={getErrorText(loadError)}
          primaryAction={retryAction}
        />
      )
    }
    return <SkeletonRows rowCount={4} />
  }

  if (!result) {
    return (
      <Screen title={t('proof.title')} onBack={onBack}>
        {renderPendingState()}
      </Screen>
    )
  }

  const hasPassed = result.checks.status === 'passed'
  return (
    <Screen
      title={t('proof.title')}
      onBack={onBack}
      banner={<OfflineBanner />}
      footer={<ExportProofButton message={message} />}
    >
      <ProofSummary message={message} {...result} />
      <Timeline message={message} {...result} />
      <SectionHeader
        title={t('proof.checks')}
        action={hasPassed ? undefined : { label: t('proof.checkAgain'), onPress: reloadEvidence }}
      />
      <CheckResults message={message} {...result} />
      <Text variant="caption" tone="muted" className="px-0.5 pt-1">
        {t('proof.scope')}
      </Text>
    </Screen>
  )
}
