import { HttpResponse } from 'msw'

import type { ErrorCode } from '@/sdk/generated/client'

export function createErrorResponse(status: number, code: ErrorCode, message: string = code) {
  return HttpResponse.json({ code, message }, { status })
}

export function createEmptyResponse() {
  return new HttpResponse(null, { status: 204 })
}

/** What a proxy or a captive portal answers. */
export function createHtmlResponse(status: number) {
  return HttpResponse.html('<html><body>Please log in</body></html>', { status })
}
