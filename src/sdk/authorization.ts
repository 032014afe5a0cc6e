import { TOKEN_EXPIRY_MARGIN_MS } from '@/config/networkPolicy'

import { saveCredentials, type Credentials } from './credentials'
import { ApiError, hasErrorCode, SessionEndedError, UnreachableError } from './errors'
import { refreshSession } from './generated/client'
import { refreshSessionResponse } from './generated/schemas'
import { validateResponse } from './responses'

export type AuthorizedOptions = { headers: Record<string, string>; signal: AbortSignal }

type SendRequest<Result> = (options: AuthorizedOptions) => Promise<Result>

type Authorization = {
  credentials: Credentials
  onExpired: () => Promise<void>
  /** Aborts the session's running requests when it ends. */
  controller: AbortController
  pendingRefresh: Promise<void> | null
}

let currentAuthorization: Authorization | null = null

/** `onExpired` runs when the server refuses the refresh token, and must end the session. */
export function openAuthorization(credentials: Credentials, onExpired: () => Promise<void>): void {
  currentAuthorization = {
    credentials,
    onExpired,
    controller: new AbortController(),
    pendingRefresh: null,
  }
}

export function closeAuthorization(): void {
  currentAuthorization?.controller.abort()
  currentAuthorization = null
}

function assertIsCurrent(authorization: Authorization): void {
  if (authorization !== currentAuthorization) throw new SessionEndedError()
}

/** A download's 401 has no code. A 401 with another code refuses the input, such as a mailed code. */
function isTokenRefusal(error: unknown): boolean {
  const isUnauthorized = error instanceof ApiError && error.status === 401
  return isUnauthorized && (error.code === 'invalid_token' || error.code === null)
}

async function rotateTokens(authorization: Authorization): Promise<void> {
  const { profileId, refreshToken } = authorization.credentials
  try {
    const tokens = validateResponse(refreshSessionResponse, await refreshSession({ refreshToken }))
    assertIsCurrent(authorization)
    authorization.credentials = await saveCredentials(profileId, tokens)
  } catch (error) {
    assertIsCurrent(authorization)
    // Only the server's own verdict ends a session, never a proxy's 401.
    if (hasErrorCode(error, 'invalid_token')) await authorization.onExpired()
    throw error instanceof ApiError ? new UnreachableError('invalidResponse', error) : error
  }
}

function refreshCredentials(authorization: Authorization): Promise<void> {
  authorization.pendingRefresh ??= rotateTokens(authorization).finally(() => {
    authorization.pendingRefresh = null
  })
  return authorization.pendingRefresh
}

function getOptions({ credentials, controller }: Authorization): AuthorizedOptions {
  return {
    headers: { Authorization: `Bearer ${credentials.accessToken}` },
    signal: controller.signal,
  }
}

async function sendWithRefresh<Result>(
  authorization: Authorization,
  sendRequest: SendRequest<Result>,
): Promise<Result> {
  const remainingMs = authorization.credentials.accessTokenExpiresAtMs - Date.now()
  if (remainingMs < TOKEN_EXPIRY_MARGIN_MS) await refreshCredentials(authorization)

  const usedCredentials = authorization.credentials
  try {
    return await sendRequest(getOptions(authorization))
  } catch (error) {
    if (!isTokenRefusal(error)) throw error
  }

  if (authorization.credentials === usedCredentials) await refreshCredentials(authorization)
  return sendRequest(getOptions(authorization)).catch((error: unknown) => {
    throw isTokenRefusal(error) ? new UnreachableError('invalidResponse', error) : error
  })
}

/**
 * Sends a request with the access token, refreshing it once if needed. Rejects with
 * `SessionEndedError` if the session ended meanwhile, so no result reaches the next member.
 */
export async function sendAuthorized<Result>(sendRequest: SendRequest<Result>): Promise<Result> {
  const authorization = currentAuthorization
  if (!authorization) throw new SessionEndedError()
  return sendWithRefresh(authorization, sendRequest).finally(() => assertIsCurrent(authorization))
}
