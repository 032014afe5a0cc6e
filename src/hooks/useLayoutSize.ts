import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

type LayoutSize = {
  /** Zero until the first layout. */
  size: { width: number; height: number }
  onLayout: (event: LayoutChangeEvent) => void
}

/** Measures the view that receives `onLayout`. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 })
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  }
}
