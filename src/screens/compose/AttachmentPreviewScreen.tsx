import type { ReactNode } from 'react'

import { Screen } from '@/components/Screen'

export function AttachmentPreviewScreen(): ReactNode {
  return <Screen title="AttachmentPreview" />
}
