import { createParser, type EventSourceMessage } from 'eventsource-parser'

import { getPlatform } from '@/platform'

import { sendAuthorized } from './authorization'
import { getOpenPushStreamUrl } from './generated/client'
import { createStatusError } from './responses'
import { runWithTimeout } from './timeout'

const STREAM_MEDIA_TYPE = 'text/event-stream'

type StreamOptions = {
  signal: AbortSignal
  /** Called for the first bytes. No event after them is missed. */
  onOpen: () => void
  onEvent: (event: EventSourceMessage) => void
}

/** Rejects when `signal` aborts, also if the abort leaves the response body open. */
async function readText(
  body: ReadableStream<Uint8Array>,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<void> {
  const reader = body.getReader()
  const decoder = new TextDecoder()
  // `cancel` rejects for a body that has already failed, which `read` reports.
  signal.addEventListener('abort', () => void reader.cancel().catch(() => undefined))
  for (let chunk = await reader.read(); !signal.aborted; chunk = await reader.read()) {
    if (chunk.done) return
    onText(decoder.decode(chunk.value, { stream: true }))
  }
  throw new Error('The event stream was aborted')
}

/**
 * Reads the server-sent events and resolves when the server ends the stream. The server sends a
 * heartbeat every 20 s, so 30 s without a byte reject as a timeout.
 */
export function readPushStream({ signal, onOpen, onEvent }: StreamOptions): Promise<void> {
  const { apiUrl, fetch } = getPlatform()
  const parser = createParser({ onEvent })
  let isOpen = false

  return sendAuthorized(async (authorized) => {
    const headers = { ...authorized.headers, Accept: STREAM_MEDIA_TYPE }
    const refusal = await runWithTimeout(signal, async (requestSignal, resetTimeout) => {
      const url = apiUrl + getOpenPushStreamUrl()
      const response = await fetch(url, { headers, signal: requestSignal })
      const isStream = response.headers.get('Content-Type')?.startsWith(STREAM_MEDIA_TYPE)
      if (!isStream || !response.body)
        return createStatusError(response.status, await response.text())

      await readText(response.body, requestSignal, (text) => {
        resetTimeout()
        if (!isOpen) onOpen()
        isOpen = true
        parser.feed(text)
      })
      return null
    })
    if (refusal) throw refusal
  })
}
