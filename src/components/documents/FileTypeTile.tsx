import type { ReactNode } from 'react'

import type { AllowedMimeType } from '@/config/attachmentPolicy'

import { IconTile } from '../IconTile'

/** The icon of a PDF or an image, for a row. */
export function FileTypeTile({ mimeType }: { mimeType: AllowedMimeType }): ReactNode {
  return <IconTile icon={mimeType === 'application/pdf' ? 'file-pdf-box' : 'image-outline'} />
}
