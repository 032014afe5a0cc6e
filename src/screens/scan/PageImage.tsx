import type { ReactNode } from 'react'
import { Image, View } from 'react-native'

import type { ImageFile } from '@/platform/imageEditor'
import {
  fitSize,
  getCropRectangle,
  rotateSize,
  scaleSize,
  type CropInsets,
  type Rotation,
  type Size,
} from '@/services/scan/geometry'

type Props = { image: ImageFile; rotationDegrees: Rotation; cropInsets: CropInsets; bounds: Size }

/** Shows an image rotated, cropped and fitted into `bounds`, without encoding it again. */
export function PageImage({ image, rotationDegrees, cropInsets, bounds }: Props): ReactNode {
  const rotatedSize = rotateSize(image, rotationDegrees)
  const crop = getCropRectangle(cropInsets, rotatedSize)
  const visibleSize = fitSize(crop.width / crop.height, bounds)
  const scale = visibleSize.width / crop.width
  // The transform rotates around the centre, which moves the top left corner by half the difference.
  const left = ((rotatedSize.width - image.width) / 2 - crop.x) * scale
  const top = ((rotatedSize.height - image.height) / 2 - crop.y) * scale

  return (
    <View aria-hidden className="overflow-hidden rounded" style={visibleSize}>
      <Image
        source={{ uri: image.uri }}
        resizeMethod="resize"
        accessibilityIgnoresInvertColors
        style={{
          ...scaleSize(image, scale),
          position: 'absolute',
          left,
          top,
          transform: [{ rotate: `${rotationDegrees}deg` }],
        }}
      />
    </View>
  )
}
