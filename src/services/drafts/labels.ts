import { i18n } from '@/i18n'
import {
  sendMessageBodyAttachmentsItemFileNameMax,
  sendMessageBodySubjectMax,
} from '@/sdk/generated/schemas'

const EXTENSION_PATTERN = /\.[a-z][a-z0-9]{1,4}$/i
const JPEG_EXTENSION_PATTERN = /\.jpe?g$/i
const REPLY_PREFIX_PATTERN = /^((re|aw):\s*)+/i
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/

/** Never splits a surrogate pair, which the server would refuse. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
}

export function toReplySubject(originalSubject: string): string {
  const subject = originalSubject.replace(REPLY_PREFIX_PATTERN, '')
  return truncateText(i18n.t('compose.replySubject', { subject }), sendMessageBodySubjectMax)
}

/** Returns the name as the server stores it. An overlong name keeps its extension. */
export function toAttachmentFileName(fileName: string): string {
  const name = fileName.trim() || i18n.t('compose.defaultFileName')
  const stem = name.replace(EXTENSION_PATTERN, '')
  const extension = name.slice(stem.length)
  const maxStemLength = sendMessageBodyAttachmentsItemFileNameMax - extension.length
  return (truncateText(stem, maxStemLength) + extension).trimEnd()
}

export function toJpegFileName(fileName: string): string {
  if (JPEG_EXTENSION_PATTERN.test(fileName)) return fileName
  return `${fileName.replace(EXTENSION_PATTERN, '')}.jpg`
}
