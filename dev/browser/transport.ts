import type { TransferRequest } from '@/platform/fileTransfer'

import type { Transport } from '../fakes/fileTransfer'
import type { FakeNetwork } from '../fakes/network'
import { usePreviewStore } from './previewStore'
import { waitForTimeout } from './waitForTimeout'

const SLOW_STEP_COUNT = 20
const SLOW_STEP_DURATION_MS = 200

const sendXmlHttpRequest: Transport = ({ url, headers, onProgress, signal }, body) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted()
    const request = new XMLHttpRequest()
    request.open(body ? 'POST' : 'GET', url)
    request.responseType = 'arraybuffer'
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value)

    const progressSource = body ? request.upload : request
    progressSource.onprogress = ({ loaded, total, lengthComputable }) =>
      onProgress(loaded, lengthComputable ? total : null)
    request.onload = () =>
      resolve({ status: request.status, bytes: new Uint8Array(request.response as ArrayBuffer) })
    request.onerror = () => reject(new Error(`Transfer failed: ${url}`))
    request.onabort = () => reject(new Error(`Transfer aborted: ${url}`))
    signal.addEventListener('abort', () => request.abort())
    request.send(body && new Blob([body]))
  })

async function simulateSlowProgress(request: TransferRequest, totalBytes: number): Promise<void> {
  for (let step = 1; step <= SLOW_STEP_COUNT; step++) {
    await waitForTimeout(SLOW_STEP_DURATION_MS)
    request.signal.throwIfAborted()
    request.onProgress(Math.round((totalBytes * step) / SLOW_STEP_COUNT), totalBytes)
  }
}

/** Creates a transport that obeys the offline, failing-upload and slow-transfer controls. */
export function createBrowserTransport({ bindToConnection }: FakeNetwork): Transport {
  return async (originalRequest, body) => {
    const { areTransfersSlow, areUploadsFailing } = usePreviewStore.getState()
    const request = { ...originalRequest, signal: bindToConnection(originalRequest.signal) }
    request.signal.throwIfAborted()

    if (body && areTransfersSlow) await simulateSlowProgress(request, body.length)
    if (body && areUploadsFailing) return { status: 503, bytes: new Uint8Array() }

    const onProgress = areTransfersSlow ? () => undefined : request.onProgress
    const response = await sendXmlHttpRequest({ ...request, onProgress }, body)
    if (!body && areTransfersSlow) await simulateSlowProgress(request, response.bytes.length)
    return response
  }
}
