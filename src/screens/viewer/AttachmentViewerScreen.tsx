import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function AttachmentViewerScreen(): ReactNode {
  return <Screen title="AttachmentViewer" />
}
