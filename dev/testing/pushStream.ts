import { http, HttpResponse } from 'msw'

import type { TestApp } from './session'

/** Serves `GET /push/stream` as the real server opens it. The controls act on the newest stream. */
export function servePushStream({ server }: TestApp) {
  let controller: ReadableStreamDefaultController<Uint8Array>
  const writeBytes = (bytes: Uint8Array) => controller.enqueue(bytes)
  const writeText = (text: string) => writeBytes(new TextEncoder().encode(text))

  server.addHandlers(
    http.get('*/push/stream', () => {
      const body = new ReadableStream<Uint8Array>({
        start: (newController) => void (controller = newController),
      })
      writeText(': connected\n\n')
      return new HttpResponse(body, { headers: { 'Content-Type': 'text/event-stream' } })
    }),
  )

  return {
    writeBytes,
    writeText,
    writeEvent: (name: string, data: object) =>
      writeText(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`),
    endStream: () => controller.close(),
  }
}
