import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { useColors } from '@/hooks/useColors'

const VIEW_BOX = { width: 154, height: 116 }
const SEAL = { x: 77, y: 71, radius: 19, lobeRadius: 5, lobeCount: 12 }

const LOBE_CENTERS = Array.from({ length: SEAL.lobeCount }, (_, index) => {
  const angle = (2 * Math.PI * index) / SEAL.lobeCount
  return { cx: SEAL.x + SEAL.radius * Math.cos(angle), cy: SEAL.y + SEAL.radius * Math.sin(angle) }
})

type Props = { width?: number }

/** The white envelope with its gold seal, for use on the header colour. */
export function BrandMark({ width = VIEW_BOX.width }: Props): ReactNode {
  const colors = useColors()
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width

  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Rect x={14} width={126} height={40} rx={11} fill={colors.white} opacity={0.14} />
        <Rect y={12} width={154} height={104} rx={12} fill={colors.white} />
        <Path
          d="M5 19 77 73 149 19"
          fill="none"
          stroke={colors.brandSoft}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <G fill={colors.accent}>
          <Circle cx={SEAL.x} cy={SEAL.y} r={SEAL.radius + 2} />
          {LOBE_CENTERS.map((center, index) => (
            <Circle key={index} {...center} r={SEAL.lobeRadius} />
          ))}
        </G>
        <Path
          d="m67.5 71 7 7 12-14"
          fill="none"
          stroke={colors.brand}
          strokeWidth={4.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
}
