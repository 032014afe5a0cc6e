import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StatusChip } from '@/components/StatusChip'
import type { ConnectionStatus } from '@/sdk/generated/client'

/** Says whether an organization is linked. It follows its parent's alignment. */
export function ConnectionStatusChip({ status }: { status: ConnectionStatus }): ReactNode {
  const { t } = useTranslation()
  const isActive = status === 'active'
  return (
    <View>
      <StatusChip
        label={t(`organizations.statuses.${status}`)}
        tone={isActive ? 'success' : 'neutral'}
        icon={isActive ? 'check' : undefined}
      />
    </View>
  )
}
