import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'
import type { Tone } from './theme/tones'

export type IconHeadingProps = {
  icon?: IconName
  tone?: Tone
  title: string
  /** A string, or strings mixed with nested Text. */
  text?: ReactNode
}

type Props = IconHeadingProps & { isCompact?: boolean }

/** A centred icon circle, title and explanation. */
export function IconHeading({ icon, tone, title, text, isCompact = false }: Props): ReactNode {
  return (
    <View className={`items-center ${isCompact ? 'gap-3' : 'gap-[18px]'}`}>
      {icon && <IconTile icon={icon} tone={tone} shape="circle" size={isCompact ? 56 : 84} />}
      <View className="gap-2.5 self-stretch">
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          weight="bold"
          className="text-center"
        >
          {title}
        </Text>
        {text ? (
          <Text tone="muted" className="text-center">
            {text}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
