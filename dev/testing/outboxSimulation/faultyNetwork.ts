import type { FakeApi } from '../fakeApi'
import { createErrorResponse, createHtmlResponse } from '../fakeApi/responses'

export const FAULTS = [
  'none',
  'requestLost',
  'requestDelayed',
  'responseLost',
  'responseDelayed',
  'errorBeforeCommit',
  'errorAfterCommit',
  'rateLimited',
  'loginPage',
  'tokenExpired',
] as const

type Fault = (typeof FAULTS)[number]

/** The fates of each route's successive requests. Later requests succeed. */
export type FaultPlan = Record<string, Fault[]>

export function createFaultyNetwork(server: FakeApi, plan: FaultPlan) {
  let remainingFaults = structuredClone(plan)
  const delayedOperations: (() => void)[] = []

  /** The operation also runs after an abort, as does a request that is already under way. */
  function delayOperation(operation: () => Promise<Response>, signal?: AbortSignal | null) {
    return new Promise<Response>((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('Aborted')))
      delayedOperations.push(() => resolve(operation()))
    })
  }

  async function fetch(url: string, init: RequestInit) {
    const forwardRequest = () => server.fetch(url, { ...init, signal: null })
    const fault = remainingFaults[`${init.method} ${new URL(url).pathname}`]?.shift() ?? 'none'
    switch (fault) {
      case 'none':
        return server.fetch(url, init)
      case 'requestLost':
        throw new Error('Connection reset')
      case 'requestDelayed':
        return delayOperation(forwardRequest, init.signal)
      case 'responseLost':
        await forwardRequest()
        throw new Error('Connection reset')
      case 'responseDelayed': {
        const response = forwardRequest()
        return delayOperation(() => response, init.signal)
      }
      case 'errorBeforeCommit':
        return createErrorResponse(503, 'service_unavailable')
      case 'errorAfterCommit':
        await forwardRequest()
        return createHtmlResponse(502)
      case 'rateLimited':
        return createErrorResponse(429, 'rate_limited')
      case 'loginPage':
        return createHtmlResponse(200)
      case 'tokenExpired':
        return createErrorResponse(401, 'invalid_token')
    }
  }

  return {
    fetch,
    releaseDelayed: () => delayedOperations.splice(0).forEach((release) => release()),
    clearFaults: () => void (remainingFaults = {}),
  }
}
