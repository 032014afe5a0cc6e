import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ProgressBar as PaperProgressBar } from 'react-native-paper'

import type { ColorName } from '@/config/colors'
import { useColors } from '@/hooks/useColors'

type Props = {
  /** From 0 to 1. */
  progress: number
  label: string
  tone?: ColorName
}

/** A thin bar for a known fraction; `label` is its name for screen readers. */
export function ProgressBar({ progress, label, tone = 'primary' }: Props): ReactNode {
  const colors = useColors()
  const fraction = Math.min(progress, 1)

  return (
    <View className="h-[5px] self-stretch overflow-hidden rounded-full bg-divider">
      <PaperProgressBar
        aria-label={label}
        aria-valuenow={Math.round(fraction * 100)}
        progress={fraction}
        color={colors[tone]}
        style={{ height: 5 }}
      />
    </View>
  )
}
