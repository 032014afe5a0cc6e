import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorText } from '@/services/toasts'

import { EmptyState } from './EmptyState'

type Props = { query: UseQueryResult; errorTitle: string; skeleton: ReactNode }

/** What shows while `query` has no data: `skeleton`, or the failure with a retry button. */
export function QueryFallback({ query, errorTitle, skeleton }: Props): ReactNode {
  const { t } = useTranslation()
  if (!query.isError) return skeleton
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={errorTitle}
      text={getErrorText(query.error)}
      primaryAction={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  )
}
