import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function ExportArchiveScreen(): ReactNode {
  return <Screen title="ExportArchive" />
}
