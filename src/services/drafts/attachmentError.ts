import {
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_SIZE_BYTES,
  MAX_MESSAGE_SIZE_BYTES,
} from '@/config/attachmentPolicy'
import { i18n } from '@/i18n'
import { formatFileSize } from '@/i18n/formatNumber'

import { getErrorText } from '../toasts'

export type Rejection = {
  reason:
    'unsupportedType' | 'unreadableImage' | 'fileTooLarge' | 'messageTooLarge' | 'tooManyFiles'
  fileName: string
}

/** One or more files were not attached. */
export class AttachmentError extends Error {
  override name = 'AttachmentError'
  readonly rejections: Rejection[]

  constructor(...rejections: Rejection[]) {
    super(`Attachments rejected: ${rejections.map(({ reason }) => reason).join(', ')}`)
    this.rejections = rejections
  }
}

function getRejectionText({ reason, fileName }: Rejection): string {
  return i18n.t(`compose.rejections.${reason}`, {
    fileName,
    maxFileCount: MAX_ATTACHMENT_COUNT,
    maxFileSize: formatFileSize(MAX_FILE_SIZE_BYTES),
    maxMessageSize: formatFileSize(MAX_MESSAGE_SIZE_BYTES),
  })
}

/** Returns one line per distinct rejection, or the general text for any other error. */
export function getAttachmentErrorText(error: unknown): string {
  if (!(error instanceof AttachmentError)) return getErrorText(error)
  return [...new Set(error.rejections.map(getRejectionText))].join('\n')
}
