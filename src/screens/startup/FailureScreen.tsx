import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'

type Props = { title: string; text: string; onRetry: () => unknown }

/** Replaces the whole app after a failed startup or a render error. */
export function FailureScreen({ title, text, onRetry }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        text={text}
        primaryAction={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  )
}
