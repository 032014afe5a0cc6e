import type { ProgressListener } from './files'

export type TransferRequest = {
  url: string
  headers: Record<string, string>
  onProgress: ProgressListener
  signal: AbortSignal
}

export type UploadResponse = { status: number; body: string }

/** `uri` is a temporary file for status 200, and null for any other status. */
export type DownloadResponse = { status: number; uri: string | null }

/** Both calls resolve for every HTTP status, and reject on a network failure or an abort. */
export type FileTransfer = {
  /** Sends the file's raw bytes as the body of a POST request. */
  uploadFile: (request: TransferRequest, sourceUri: string) => Promise<UploadResponse>
  /** `fileName` names the temporary file and must be safe as a path segment. */
  downloadFile: (request: TransferRequest, fileName: string) => Promise<DownloadResponse>
}
