import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { ColorName } from '@/config/colors'
import { useColors } from '@/hooks/useColors'

type Props = { size?: 'small' | 'large'; tone?: ColorName; label?: string }

/** The system's indicator for work of unknown duration. */
export function Spinner({ size = 'small', tone = 'primary', label }: Props): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      size={size}
      color={colors[tone]}
    />
  )
}
