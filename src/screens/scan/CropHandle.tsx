import { useRef, type ReactNode } from 'react'
import { View, type GestureResponderEvent, type ViewProps } from 'react-native'

import { TOUCH_TARGET_PT } from '@/config/layout'
import {
  dragEdges,
  getCropRectangle,
  type CropInsets,
  type Edge,
  type Size,
} from '@/services/scan/geometry'

export type CropControlProps = {
  insets: CropInsets
  /** The size at which the whole photo is shown. */
  imageSize: Size
  onChange: (insets: CropInsets) => void
}

type Props = CropControlProps & ViewProps & { edges: Edge[] }

/** Returns where the handle lies on one axis of the crop, from 0 to 1. */
function getAnchor(edges: Edge[], startEdge: Edge, endEdge: Edge): number {
  if (edges.includes(startEdge)) return 0
  return edges.includes(endEdge) ? 1 : 0.5
}

/** A touch target that drags one edge of the crop, or the two edges of a corner. */
export function CropHandle({ edges, insets, imageSize, onChange, ...viewProps }: Props): ReactNode {
  const dragStartRef = useRef({ insets, pageX: 0, pageY: 0 })
  const crop = getCropRectangle(insets, imageSize)
  const left = crop.x + crop.width * getAnchor(edges, 'left', 'right')
  const top = crop.y + crop.height * getAnchor(edges, 'top', 'bottom')

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStartRef.current = { insets, pageX, pageY }
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStartRef.current
    const x = (pageX - start.pageX) / imageSize.width
    const y = (pageY - start.pageY) / imageSize.height
    onChange(dragEdges(start.insets, edges, { x, y }))
  }

  // The parent extends half a touch target beyond the photo, which centres the handle on its point.
  return (
    <View
      testID={`crop-handle-${edges.join('-')}`}
      className="absolute select-none items-center justify-center"
      style={{ left, top, width: TOUCH_TARGET_PT, height: TOUCH_TARGET_PT }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      {...viewProps}
    />
  )
}
