import type { ReactNode } from 'react'

import { ButtonBase, type Action } from './ButtonBase'
import { Text } from './Text'

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'onPrimary' },
  outlined: { className: 'border border-primary', tone: 'primary' },
  text: { className: '', tone: 'primary' },
  danger: { className: 'bg-danger', tone: 'onDanger' },
  dangerText: { className: '', tone: 'danger' },
  onDark: { className: 'bg-white', tone: 'brand' },
} as const

const SIZES = {
  regular: { className: 'gap-2 px-[22px]', iconSize: 20, textVariant: 'subject' },
  compact: { className: 'gap-1 px-4', iconSize: 16, textVariant: 'label' },
} as const

export type ButtonProps = Action & {
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZES
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  /** For a button whose surroundings cannot grow with it. */
  maxFontScale?: number
}

/** A pill button whose label wraps. It fills a column's width and fits its label in a row. */
export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  accessibilityLabel = label,
  maxFontScale,
  ...action
}: ButtonProps): ReactNode {
  const { className: variantClass, tone } = VARIANTS[variant]
  const { className: sizeClass, iconSize, textVariant } = SIZES[size]
  const isTextOnly = variant === 'text' || variant === 'dangerText'
  const heightClass = isTextOnly || size === 'compact' ? 'min-h-11' : 'min-h-[52px]'

  return (
    <ButtonBase
      {...action}
      label={accessibilityLabel}
      tone={tone}
      iconSize={iconSize}
      className={`py-2 ${heightClass} ${sizeClass} ${variantClass}`}
    >
      <Text
        variant={textVariant}
        weight="semibold"
        tone={tone}
        className="text-center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </ButtonBase>
  )
}
