import type { Page, Route } from '@playwright/test'

import { API_URL } from './http'

export type Failure = { status?: number; code?: string; message?: string }

/** `endpoint` is a method and a path, such as `GET /files/*`, where `*` is one path segment. */
async function interceptRoute(
  page: Page,
  endpoint: string,
  handleRoute: (route: Route) => Promise<void>,
): Promise<void> {
  const pattern = new RegExp(`^${endpoint.replaceAll('*', '[^/]+')}$`)
  await page.route(`${API_URL}/**`, (route, request) => {
    const isMatch = pattern.test(`${request.method()} ${new URL(request.url()).pathname}`)
    return isMatch ? handleRoute(route) : route.fallback()
  })
}

/** Keeps matching requests pending until the returned function is called. */
export async function holdRoute(page: Page, endpoint: string): Promise<() => void> {
  let releaseRequests = () => {}
  const release = new Promise<void>((resolve) => (releaseRequests = resolve))
  await interceptRoute(page, endpoint, (route) => release.then(() => route.fallback()))
  return releaseRequests
}

/** Answers matching requests with an error until the returned function is called. */
export async function failRoute(
  page: Page,
  endpoint: string,
  { status = 503, code = 'service_unavailable', message = 'Service unavailable' }: Failure = {},
): Promise<() => void> {
  let isFailing = true
  await interceptRoute(page, endpoint, (route) =>
    isFailing ? route.fulfill({ status, json: { code, message } }) : route.fallback(),
  )
  return () => {
    isFailing = false
  }
}
