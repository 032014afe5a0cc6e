import type { ReactNode } from 'react'

export function PinResetBanner(): ReactNode {
  return null
}
