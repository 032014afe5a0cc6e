const BYTES_PER_MB = 1024 * 1024

export const MAX_FILE_SIZE_BYTES = 20 * BYTES_PER_MB
export const MAX_MESSAGE_SIZE_BYTES = 50 * BYTES_PER_MB
export const MAX_ATTACHMENT_COUNT = 10
/** Per member; organizations upload a whole run before posting it. */
export const MAX_UNATTACHED_SIZE_BYTES = 500 * BYTES_PER_MB
