import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { TONES, type Tone } from './theme/tones'

const ICON_SIZE_RATIO = 0.54

type Props = { icon: IconName; tone?: Tone; shape?: 'square' | 'circle'; size?: number }

/** An icon on a tinted rounded square or circle. */
export function IconTile({
  icon,
  tone = 'primary',
  shape = 'square',
  size = 44,
}: Props): ReactNode {
  const shapeClass = shape === 'circle' ? 'rounded-full' : 'rounded-tile'

  return (
    <View
      className={`items-center justify-center ${shapeClass} ${TONES[tone].className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} tone={TONES[tone].color} />
    </View>
  )
}
