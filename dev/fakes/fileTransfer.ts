import type { Platform } from '@/platform'
import type { FileTransfer, TransferRequest } from '@/platform/fileTransfer'

import type { Bytes } from './disk'
import type { FakeTemporaryFiles } from './temporaryFiles'

export type TransportResponse = { status: number; bytes: Bytes }

/** POSTs `body` and reports upload progress; without a body, GETs and reports download progress. */
export type Transport = (request: TransferRequest, body?: Bytes) => Promise<TransportResponse>

/** Reports progress once, when the transfer is complete. */
export function createFetchTransport(fetch: Platform['fetch']): Transport {
  return async ({ url, headers, signal, onProgress }, body) => {
    const response = await fetch(url, { method: body ? 'POST' : 'GET', headers, signal, body })
    const bytes = new Uint8Array(await response.arrayBuffer())
    const totalBytes = (body ?? bytes).length
    onProgress(totalBytes, totalBytes)
    return { status: response.status, bytes }
  }
}

export function createFakeFileTransfer(
  sendRequest: Transport,
  temporaryFiles: FakeTemporaryFiles,
): FileTransfer {
  return {
    uploadFile: async (request, sourceUri) => {
      const file = await temporaryFiles.readFile(sourceUri)
      const { status, bytes } = await sendRequest(request, file.bytes)
      return { status, body: new TextDecoder().decode(bytes) }
    },
    downloadFile: async (request, fileName) => {
      const { status, bytes } = await sendRequest(request)
      return { status, uri: status === 200 ? temporaryFiles.addFile(bytes, fileName) : null }
    },
  }
}
