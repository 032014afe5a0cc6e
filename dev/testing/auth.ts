import { http, HttpResponse } from 'msw'

import type { ChangeEmailBody, CreateSessionBody, SetPinBody } from '@/sdk/generated/client'

import { DEV_PIN } from '../testLogin'
import { createProfile } from './factories'
import { createEmptyResponse, createErrorResponse, createHtmlResponse } from './fakeApi/responses'
import type { TestApp } from './session'

export const CORRECT_ANSWER = {
  challengeId: '5b1f0c7e-3d2a-4e8b-9f60-1a2b3c4d5e6f',
  code: '481207',
}
export const NEW_PIN = '730514'
export const WRONG_PIN = '905172'
export const RESET_EFFECTIVE_AT = '2027-01-11T12:00:00.000Z'

export function createNewProfile() {
  return createProfile({ displayName: '', termsAcceptedAt: null, hasPin: false })
}

/** Makes the fake API check codes and PINs. The returned object is its mutable account state. */
export function enableCredentialChecks({ server }: TestApp) {
  const { state } = server
  const account = { pin: DEV_PIN, code: CORRECT_ANSWER.code, isPinResponseLost: false }
  const refuseCode = () => createErrorResponse(401, 'invalid_code', 'Wrong code.')
  const refusePin = () => createErrorResponse(403, 'invalid_pin', 'Wrong PIN.')

  server.addHandlers(
    http.post<never, CreateSessionBody>('*/auth/session', async ({ request }) => {
      const { code, pin } = await request.clone().json()
      if (code !== account.code) return refuseCode()
      if (!state.profile.hasPin || pin === account.pin) return undefined
      return pin ? refusePin() : createErrorResponse(401, 'pin_required')
    }),
    http.post<never, { code: string }>('*/auth/pin-reset', async ({ request }) => {
      if ((await request.json()).code !== account.code) return refuseCode()
      state.profile = { ...state.profile, pinResetEffectiveAt: RESET_EFFECTIVE_AT }
      return HttpResponse.json({ effectiveAt: RESET_EFFECTIVE_AT })
    }),
    http.delete<never, { pin: string }>('*/auth/pin-reset', async ({ request }) => {
      if ((await request.json()).pin !== account.pin) return refusePin()
      state.profile = { ...state.profile, pinResetEffectiveAt: null }
      return createEmptyResponse()
    }),
    http.put<never, SetPinBody>('*/account/pin', async ({ request }) => {
      const { pin, currentPin } = await request.json()
      if (state.profile.hasPin && currentPin !== account.pin) return refusePin()
      account.pin = pin
      state.profile = { ...state.profile, hasPin: true }
      return account.isPinResponseLost ? createHtmlResponse(502) : createEmptyResponse()
    }),
    http.put<never, ChangeEmailBody>('*/account/email', async ({ request }) => {
      if ((await request.json()).pin !== account.pin) return refusePin()
      const { email } = server.listRequests('POST /auth/code').at(-1)?.body as { email: string }
      state.profile = { ...state.profile, email }
      return createEmptyResponse()
    }),
  )
  return account
}
