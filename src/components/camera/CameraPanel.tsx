import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'

/** The dark area for the controls under a viewfinder or photo, clear of the bottom inset. */
export function CameraPanel({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GUTTER_PT)
  return (
    <View className="gap-2 bg-camera px-4 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  )
}
