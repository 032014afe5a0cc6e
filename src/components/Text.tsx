import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'

import type { ColorName } from '@/config/colors'
import { useColors } from '@/hooks/useColors'

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
}

const VARIANTS = {
  display: { sizeClass: 'text-display', defaultWeight: 'bold' },
  digit: { sizeClass: 'text-digit', defaultWeight: 'semibold' },
  title: { sizeClass: 'text-title', defaultWeight: 'bold' },
  heading: { sizeClass: 'text-heading', defaultWeight: 'semibold' },
  large: { sizeClass: 'text-large', defaultWeight: 'regular' },
  subject: { sizeClass: 'text-subject', defaultWeight: 'medium' },
  body: { sizeClass: 'text-body', defaultWeight: 'regular' },
  label: { sizeClass: 'text-label', defaultWeight: 'semibold' },
  caption: { sizeClass: 'text-caption', defaultWeight: 'regular' },
  small: { sizeClass: 'text-small', defaultWeight: 'semibold' },
} as const

/** Titles grow less than body text, as the system's own do, so that their words fit a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof VARIANTS, number>> = {
  display: 1.3,
  title: 1.6,
  heading: 1.7,
}

type Props = TextProps & {
  variant?: keyof typeof VARIANTS
  weight?: keyof typeof WEIGHT_CLASSES
  tone?: ColorName
}

/** Text in the app's typeface. Inside a row it wraps instead of overflowing. */
export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  className = '',
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors()
  const { sizeClass, defaultWeight } = VARIANTS[variant]
  const weightClass = WEIGHT_CLASSES[weight ?? defaultWeight]

  return (
    <NativeText
      className={`min-w-0 max-w-full shrink ${sizeClass} ${weightClass} ${className}`}
      style={[{ color: colors[tone] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    />
  )
}
