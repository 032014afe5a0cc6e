import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ProgressBar } from '../ProgressBar'
import { Text } from '../Text'

type Props = { progress: number; caption: string }

/** A progress bar with its caption. */
export function TransferProgress({ progress, caption }: Props): ReactNode {
  return (
    <View className="gap-2">
      <ProgressBar progress={progress} label={caption} />
      <Text variant="caption" tone="muted" className="text-center">
        {caption}
      </Text>
    </View>
  )
}
