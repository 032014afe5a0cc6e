import { getLanguage } from '@/i18n'
import { getPlatform } from '@/platform'
import type { ProgressListener } from '@/platform/files'
import type { TransferRequest } from '@/platform/fileTransfer'

import { sendAuthorized, type AuthorizedOptions } from './authorization'
import { getUploadFileUrl, type UploadedFile } from './generated/client'
import { uploadFileResponse } from './generated/schemas'
import { createStatusError, readResponseBody, validateResponse } from './responses'
import { runWithTimeout } from './timeout'

export type TransferOptions = { onProgress?: ProgressListener; signal?: AbortSignal }

function runTransfer<Result>(
  path: string,
  authorized: AuthorizedOptions,
  options: TransferOptions,
  transfer: (request: TransferRequest) => Promise<Result>,
): Promise<Result> {
  const cancelSignal = options.signal
    ? AbortSignal.any([authorized.signal, options.signal])
    : authorized.signal
  return runWithTimeout(cancelSignal, (signal, resetTimeout) =>
    transfer({
      url: getPlatform().apiUrl + path,
      headers: { ...authorized.headers, 'Accept-Language': getLanguage() },
      signal,
      onProgress: (completedBytes, totalBytes) => {
        resetTimeout()
        options.onProgress?.(completedBytes, totalBytes)
      },
    }),
  )
}

export function uploadFile(
  { uri, sha256 }: { uri: string; sha256: string },
  options: TransferOptions = {},
): Promise<UploadedFile> {
  const uploadHeaders = { 'Content-Type': 'application/octet-stream', 'X-Content-SHA256': sha256 }
  return sendAuthorized(async (authorized) => {
    const { status, body } = await runTransfer(
      getUploadFileUrl(),
      authorized,
      options,
      (request) => {
        const headers = { ...request.headers, ...uploadHeaders }
        return getPlatform().fileTransfer.uploadFile({ ...request, headers }, uri)
      },
    )
    return validateResponse(uploadFileResponse, readResponseBody(status, body))
  })
}

/** Downloads an API path into a temporary file and returns its URI. The caller removes the file. */
export function downloadFile(
  path: string,
  fileName: string,
  options: TransferOptions = {},
): Promise<string> {
  return sendAuthorized(async (authorized) => {
    const { status, uri } = await runTransfer(path, authorized, options, (request) =>
      getPlatform().fileTransfer.downloadFile(request, fileName),
    )
    if (!uri) throw createStatusError(status)
    return uri
  })
}
