import { useState, type ReactNode } from 'react'
import { Image, View, type ImageURISource } from 'react-native'

import { Text } from './Text'

const CATEGORY_CLASSES = {
  employer: 'bg-avatarEmployer',
  insurer: 'bg-avatarInsurer',
  club: 'bg-avatarClub',
  other: 'bg-avatarOther',
  person: 'bg-primarySoft',
}

const SIZES = {
  small: { sizeClass: 'h-8 w-8', radiusClass: 'rounded-[9px]', textVariant: 'small' },
  regular: { sizeClass: 'h-11 w-11', radiusClass: 'rounded-tile', textVariant: 'subject' },
  large: { sizeClass: 'h-[76px] w-[76px]', radiusClass: 'rounded-[20px]', textVariant: 'title' },
} as const

// iOS ignores the grayscale filter, so the logo also fades.
const INACTIVE_LOGO_STYLE = { filter: 'grayscale(1)', opacity: 0.6 }

type Props = {
  name: string
  category: keyof typeof CATEGORY_CLASSES
  source?: ImageURISource | null
  size?: keyof typeof SIZES
  isInactive?: boolean
}

function getInitials(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]\S*/gu) ?? []
  const initials = words.slice(0, 2).map(([initial]) => initial)
  return initials.join('').toUpperCase()
}

/** An organization's logo, or initials on the colour of the category. Hidden from screen readers. */
export function Avatar({
  name,
  category,
  source,
  size = 'regular',
  isInactive = false,
}: Props): ReactNode {
  const [failedUri, setFailedUri] = useState<string>()
  const { sizeClass, radiusClass, textVariant } = SIZES[size]
  const isPerson = category === 'person'
  const shapeClass = `overflow-hidden ${sizeClass} ${isPerson ? 'rounded-full' : radiusClass}`

  if (source && source.uri !== failedUri) {
    return (
      <View
        aria-hidden
        className={`bg-white ${shapeClass}`}
        style={isInactive && INACTIVE_LOGO_STYLE}
      >
        <Image
          source={source}
          resizeMode="contain"
          className="flex-1"
          onError={() => setFailedUri(source.uri)}
        />
      </View>
    )
  }

  const backgroundClass = isInactive ? 'bg-avatarInactive' : CATEGORY_CLASSES[category]
  return (
    <View aria-hidden className={`items-center justify-center ${backgroundClass} ${shapeClass}`}>
      <Text
        variant={textVariant}
        weight="bold"
        tone={isPerson ? 'primary' : 'white'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  )
}
