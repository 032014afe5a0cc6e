import { QueryClient } from '@tanstack/react-query'

import { API_URL } from '../browser/apiUrl'

export type DevOrganization = { id: string; name: string }

/** Apart from the app's client, which is cleared at sign-out. */
export const devQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
})

/** Calls a `/dev` route with the browser's own `fetch`, which the Offline switch leaves alone. */
export async function callDevRoute<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${API_URL}/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', 'Accept-Language': 'en' },
    body: JSON.stringify(body),
  }).catch((cause: unknown) => {
    throw new Error(`The API at ${API_URL} does not answer.`, { cause })
  })
  const result: unknown = response.status === 204 ? undefined : await response.json()
  if (!response.ok) throw new Error((result as { message: string }).message)
  return result as Result
}
