import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'

/** Thanks the member, and says so when the feedback still waits for a connection. */
export function FeedbackConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const isOffline = useConnectivityStore(selectIsOffline)
  return (
    <Screen title={t('feedback.title')} onBack={onClose}>
      <EmptyState
        icon="check"
        tone="success"
        title={t('feedback.thanksTitle')}
        text={isOffline ? t('feedback.thanksOfflineText') : t('feedback.thanksText')}
        primaryAction={{ label: t('common.done'), onPress: onClose }}
      />
    </Screen>
  )
}
