const BYTES_PER_MB = 1024 * 1024

export const ALLOWED_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const
export const MAX_FILE_SIZE_BYTES = 20 * BYTES_PER_MB
export const MAX_MESSAGE_SIZE_BYTES = 50 * BYTES_PER_MB
export const MAX_ATTACHMENT_COUNT = 10

export type AllowedMimeType = (typeof ALLOWED_MIME_TYPES)[number]
