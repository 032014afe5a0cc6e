import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'

/** Says, before the member types a PIN, that a security change cannot be queued offline. */
export function NetworkRequiredBanner(): ReactNode {
  const { t } = useTranslation()
  const isOffline = useConnectivityStore(selectIsOffline)
  return (
    isOffline && <Banner tone="warning" icon="cloud-off-outline" text={t('security.offline')} />
  )
}
