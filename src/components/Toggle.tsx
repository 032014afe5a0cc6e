import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

const THUMB_OFFSET_PT = 18
const TRANSITION_MS = 150

type Props = {
  label: string
  value: boolean
  onValueChange: (value: boolean) => void
  isDisabled?: boolean
}

/** An on/off switch; `label` is its name for screen readers. */
export function Toggle({ label, value, onValueChange, isDisabled = false }: Props): ReactNode {
  const thumbOffset = value ? THUMB_OFFSET_PT : 0
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: TRANSITION_MS }) }],
  }))

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      className={`px-2.5 py-2 active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onValueChange(!value)}
    >
      <View
        className={`w-[46px] flex-row rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-outline'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-surface" />
        </Animated.View>
      </View>
    </Pressable>
  )
}
