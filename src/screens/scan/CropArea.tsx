import type { ReactNode } from 'react'
import { View } from 'react-native'

import { TOUCH_TARGET_PT } from '@/config/layout'
import {
  fitSize,
  getCropRectangle,
  rotateSize,
  ZERO_INSETS,
  type Edge,
  type Size,
} from '@/services/scan/geometry'
import type { ScanPage } from '@/services/scan/scanSession'

import { CropHandle, type CropControlProps } from './CropHandle'
import { EdgeSlider } from './EdgeSlider'
import { PageImage } from './PageImage'

const EDGES: Edge[] = ['top', 'left', 'right', 'bottom']
const CORNERS: Edge[][] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
]

type Props = Omit<CropControlProps, 'imageSize'> & { page: ScanPage; bounds: Size }

/** The whole photo, dimmed outside the crop, with a handle on each corner and edge. */
export function CropArea({ page, bounds, insets, onChange }: Props): ReactNode {
  const { photo, rotationDegrees } = page
  const rotatedSize = rotateSize(photo, rotationDegrees)
  const imageSize = fitSize(rotatedSize.width / rotatedSize.height, {
    width: Math.max(bounds.width - TOUCH_TARGET_PT, 0),
    height: Math.max(bounds.height - TOUCH_TARGET_PT, 0),
  })
  const { x, y, width, height } = getCropRectangle(insets, imageSize)
  const controlProps = { insets, imageSize, onChange }
  const dimmedBorders = {
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: insets.right * imageSize.width,
    borderBottomWidth: insets.bottom * imageSize.height,
  }

  return (
    <View className="absolute" style={{ padding: TOUCH_TARGET_PT / 2 }}>
      <View>
        <PageImage
          image={photo}
          rotationDegrees={rotationDegrees}
          cropInsets={ZERO_INSETS}
          bounds={imageSize}
        />
        <View className="absolute h-full w-full border-camera opacity-60" style={dimmedBorders} />
        <View
          className="absolute border-2 border-white"
          style={{ left: x, top: y, width, height }}
        />
      </View>
      {EDGES.map((edge) => (
        <EdgeSlider key={edge} edge={edge} {...controlProps} />
      ))}
      {CORNERS.map((edges) => (
        <CropHandle key={edges.join()} aria-hidden edges={edges} {...controlProps}>
          <View className="h-6 w-6 rounded-full border-2 border-brand bg-white" />
        </CropHandle>
      ))}
    </View>
  )
}
