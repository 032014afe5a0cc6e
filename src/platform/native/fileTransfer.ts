import { File } from 'expo-file-system'

import type { FileTransfer } from '../fileTransfer'
import { deleteIfExists } from './fileSystem'
import { allocateTemporaryFile } from './temporaryFiles'

/** The default on iOS is a background session, whose result is lost when the process ends. */
const SESSION_TYPE = 'foreground'
/** A download rejects on a status other than 2xx, which appears only in the error's message. */
const DOWNLOAD_STATUS_PATTERN = /Unable to download a file: (?:server returned )?HTTP (\d{3})\b/

function parseDownloadStatus(error: unknown): number | null {
  const match = error instanceof Error ? DOWNLOAD_STATUS_PATTERN.exec(error.message) : null
  return match ? Number(match[1]) : null
}

/** On Android a download that is cancelled between two reads never settles its promise. */
function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The download was aborted'))
    signal.addEventListener('abort', handleAbort)
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject)
  })
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, onProgress, signal }, sourceUri) {
    const { status, body } = await new File(sourceUri).upload(url, {
      headers: { 'Content-Type': 'application/octet-stream', ...headers },
      sessionType: SESSION_TYPE,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    })
    return { status, body }
  },

  async downloadFile({ url, headers, onProgress, signal }, fileName) {
    const file = allocateTemporaryFile(fileName)
    const task = File.createDownloadTask(url, file, {
      headers,
      sessionType: SESSION_TYPE,
      signal,
      // totalBytes is -1 without a Content-Length header.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(bytesWritten, totalBytes < 0 ? null : totalBytes),
    })
    try {
      await rejectOnAbort(task.downloadAsync(), signal)
      return { status: 200, uri: file.uri }
    } catch (error) {
      deleteIfExists(file)
      const status = parseDownloadStatus(error)
      if (status === null) throw error
      return { status, uri: null }
    }
  },
}
