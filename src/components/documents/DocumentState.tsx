import type { ComponentProps, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GUTTER_PT } from '@/config/layout'

import { EmptyState } from '../EmptyState'

/** An EmptyState in place of a document, for a screen that does not scroll by itself. */
export function DocumentState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const insets = useSafeAreaInsets()

  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, padding: GUTTER_PT, paddingBottom: insets.bottom }}
    >
      <EmptyState {...props} />
    </ScrollView>
  )
}
