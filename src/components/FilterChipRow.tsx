import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

/** A row of FilterChips that scrolls sideways across the gutters of its parent. */
export function FilterChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-4 -my-2.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1.5"
      >
        {children}
      </ScrollView>
    </View>
  )
}
