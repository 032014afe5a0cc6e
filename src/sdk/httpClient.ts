import { getLanguage } from '@/i18n'
import { getPlatform } from '@/platform'

import { readResponseBody } from './responses'
import { runWithTimeout } from './timeout'

/** Sends every request of the generated client. `api.ts` adds the token and validates the body. */
export async function requestJson<Body>(path: string, init: RequestInit): Promise<Body> {
  const { apiUrl, fetch } = getPlatform()
  const headers = { ...init.headers, 'Accept-Language': getLanguage() }
  const { status, bodyText } = await runWithTimeout(init.signal, async (signal) => {
    const response = await fetch(apiUrl + path, { ...init, headers, signal })
    return { status: response.status, bodyText: await response.text() }
  })
  return readResponseBody(status, bodyText) as Body
}
