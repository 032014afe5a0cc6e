import type { ReactNode } from 'react'
import { View } from 'react-native'

type Props = { className?: string }

/** A thin horizontal rule. */
export function Divider({ className = '' }: Props): ReactNode {
  return <View className={`h-px bg-divider ${className}`} />
}
