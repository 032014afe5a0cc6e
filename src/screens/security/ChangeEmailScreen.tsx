import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function ChangeEmailScreen(): ReactNode {
  return <Screen title="ChangeEmail" />
}
