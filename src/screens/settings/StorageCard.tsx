import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { formatFileSize } from '@/i18n/formatNumber'

type Props = PropsWithChildren<{ icon: IconName; sizeBytes: number; caption: string }>

/** A size in large type, with what it consists of. */
export function StorageCard({ icon, sizeBytes, caption, children }: Props): ReactNode {
  return (
    <Card className="gap-3.5">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="title">{formatFileSize(sizeBytes)}</Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  )
}
