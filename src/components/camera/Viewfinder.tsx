import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import { View } from 'react-native'

import { MAX_CONSTRAINED_FONT_SCALE } from '@/config/typography'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useLayoutSize } from '@/hooks/useLayoutSize'
import { getPlatform } from '@/platform'
import type { CameraHandle, CameraViewProps } from '@/platform/camera'
import { getFrameInsets, getFrameSize } from '@/services/scan/geometry'
import type { Capture } from '@/services/scan/scanSession'

import { Icon } from '../Icon'
import { Text } from '../Text'

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-tile border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-tile border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-tile border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-tile border-b-4 border-r-4',
]

export type ViewfinderHandle = {
  /** Takes a photo whose crop is the frame guide. */
  captureFrame: () => Promise<Capture>
}

export type ViewfinderProps = Omit<CameraViewProps, 'ref' | 'onReady'> & {
  ref?: Ref<ViewfinderHandle>
  frameAspectRatio: number
  hint: string
  isHintWarning?: boolean
  /** Keep its identity stable: a new function is reported as not ready. */
  onReadyChange?: (isReady: boolean) => void
}

/** The live camera under a frame guide and a hint. */
export function Viewfinder({
  ref,
  frameAspectRatio,
  hint,
  isHintWarning = false,
  onReadyChange,
  ...cameraProps
}: ViewfinderProps): ReactNode {
  const { camera } = getPlatform()
  const cameraRef = useRef<CameraHandle>(null)
  const { size, onLayout } = useLayoutSize()
  const frameSize = getFrameSize(frameAspectRatio, size)
  useAnnouncement(hint)
  useEffect(() => () => onReadyChange?.(false), [onReadyChange])

  useImperativeHandle(ref, () => ({
    async captureFrame(): Promise<Capture> {
      if (!cameraRef.current) throw new Error('captureFrame() was called without a mounted camera')
      const photo = await cameraRef.current.takePhoto()
      return { photo, cropInsets: getFrameInsets(frameSize, size, photo) }
    },
  }))

  return (
    <View testID="viewfinder" className="flex-1 overflow-hidden" onLayout={onLayout}>
      <camera.View ref={cameraRef} onReady={() => onReadyChange?.(true)} {...cameraProps} />
      <View className="absolute h-full w-full items-center justify-center">
        <View style={frameSize}>
          {CORNER_CLASSES.map((cornerClass) => (
            <View
              key={cornerClass}
              className={`absolute h-[38px] w-[38px] border-white ${cornerClass}`}
            />
          ))}
        </View>
      </View>
      <View className="absolute top-[2.5%] w-full items-center px-4">
        <View
          className={`max-w-full flex-row items-center gap-1.5 rounded-panel px-3.5 py-[7px] ${isHintWarning ? 'bg-warningSoft' : 'bg-camera'}`}
        >
          {isHintWarning && <Icon name="alert-circle-outline" size={16} tone="warning" />}
          <Text
            variant="caption"
            weight="semibold"
            tone={isHintWarning ? 'warning' : 'white'}
            maxFontSizeMultiplier={MAX_CONSTRAINED_FONT_SCALE}
          >
            {hint}
          </Text>
        </View>
      </View>
    </View>
  )
}
