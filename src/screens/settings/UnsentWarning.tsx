import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'

/** Warns that the data in `summary`, from `useUnsentSummary`, is about to be erased. */
export function UnsentWarning({ summary }: { summary: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <Banner
      isInline
      tone="danger"
      icon="alert-outline"
      title={t('settings.unsentTitle')}
      text={summary}
    />
  )
}
