import { getResponse, type HttpHandler } from 'msw'

import { createAccountHandlers } from './accountHandlers'
import { createMessageHandlers } from './messageHandlers'
import { createFakeApiState, type FakeApiData } from './state'

/** `route` is method and path, such as `POST /messages`. */
type RecordedRequest = { route: string; headers: Headers; body: unknown }

export type FakeApi = ReturnType<typeof createFakeApi>

/** msw clones the request and parses its URL for each handler, so other methods are left out first. */
function filterByMethod(handlers: HttpHandler[], method: string) {
  return handlers.filter(({ info }) => typeof info.method !== 'string' || info.method === method)
}

/** Creates an in-memory server for one member. Hand its `fetch` to a fake platform. */
export function createFakeApi(data: FakeApiData = {}) {
  const state = createFakeApiState(data)
  const handlers: HttpHandler[] = [...createAccountHandlers(state), ...createMessageHandlers(state)]
  const requests: RecordedRequest[] = []

  async function fetch(url: string, init: RequestInit) {
    const request = new Request(url, init)
    const route = `${request.method} ${new URL(url).pathname}`
    const body = typeof init.body === 'string' ? JSON.parse(init.body) : init.body
    requests.push({ route, headers: request.headers, body })

    const abortion = new Promise<never>((_resolve, reject) => {
      init.signal?.addEventListener('abort', () => reject(new Error(`Aborted ${route}`)))
    })
    const candidates = filterByMethod(handlers, request.method)
    const response = await Promise.race([getResponse(candidates, request), abortion])
    if (!response || response.type === 'error') throw new Error(`No response to ${route}`)
    return response
  }

  return {
    state,
    requests,
    fetch,
    /** Adds msw handlers that take precedence over the earlier ones. */
    addHandlers: (...addedHandlers: HttpHandler[]) => void handlers.unshift(...addedHandlers),
    listRequests: (route: string) => requests.filter((request) => request.route === route),
  }
}
