import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { Image, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { applyPan, applyZoom, IDENTITY_TRANSFORM, type Size } from './zoomTransform'

const DOUBLE_TAP_SCALE = 2.5
const MAX_TAP_DISTANCE_PT = 32
/**
 * Android decodes an image at the size of its view, which would blur when zoomed. React Native's
 * TypeScript types omit `resizeMultiplier`, so it cannot be written as an attribute.
 */
const ANDROID_DECODING_PROPS = { resizeMethod: 'resize', resizeMultiplier: 2.5 } as const
const UNMEASURED_SIZE: Size = { width: 1, height: 1 }

type Props = { uri: string; label: string; onUnreadable: () => void }

/** An image that fits its parent, zooms by pinch and double tap, and pans while zoomed. */
export function ZoomableImage({ uri, label, onUnreadable }: Props): ReactNode {
  const [viewport, setViewport] = useState(UNMEASURED_SIZE)
  const [imageSize, setImageSize] = useState<Size | null>(null)
  const layout = { viewport, image: imageSize ?? viewport }
  const transform = useSharedValue(IDENTITY_TRANSFORM)
  const reportUnreadable = useEffectEvent(onUnreadable)

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setImageSize({ width, height }),
      () => reportUnreadable(),
    )
  }, [uri])

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, layout))
  })
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onTouchesDown((_event, stateManager) => {
      // An image that is not zoomed leaves the touch to the swipe-back gesture.
      if (transform.get().scale === 1) stateManager.fail()
    })
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, layout))
    })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(({ x, y }) => {
      const zoomedTransform = applyZoom(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, layout)
      transform.set(withTiming(transform.get().scale > 1 ? IDENTITY_TRANSFORM : zoomedTransform))
    })

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden bg-viewer"
        onLayout={({ nativeEvent: { layout: frame } }) =>
          setViewport({ width: frame.width, height: frame.height })
        }
      >
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <Image
            accessible
            accessibilityIgnoresInvertColors
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            {...ANDROID_DECODING_PROPS}
            style={{ flex: 1 }}
            onError={onUnreadable}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
