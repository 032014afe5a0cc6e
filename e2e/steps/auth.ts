import { DEV_PIN } from '../../dev/testLogin'
import { createEmailAddress } from '../support/backend'
import { API_URL } from '../support/http'
import type { Member } from '../support/member'
import type { SceneContext } from '../support/scene'
import { clickButton, getHeading } from './controls'

export const WRONG_PIN = '905172'

/** Waits for the PIN pad that has the heading `title`, and types `pin`. */
export async function enterPin(
  context: SceneContext,
  pin: string,
  title: string = context.t('auth.pinTitle'),
) {
  await getHeading(context, title).waitFor()
  for (const digit of pin) await clickButton(context, digit)
}

export async function submitEmail(context: SceneContext, email: string) {
  const { page, t } = context
  await page.getByRole('textbox', { name: t('auth.emailLabel') }).fill(email)
  await clickButton(context, t('auth.sendCode'))
}

export async function openSignIn(context: SceneContext) {
  await context.app.open()
  await clickButton(context, context.t('auth.signIn'))
}

/** Pastes the newest code for `email`, in two groups of three digits. */
async function enterMailedCode({ page, backend, t }: SceneContext, email: string) {
  const code = await backend.getMailedCode(email.trim().toLowerCase())
  await page.getByLabel(t('auth.codeLabel')).fill(`${code.slice(0, 3)} ${code.slice(3)}`)
}

/** Goes from Welcome through the address and the mailed code. */
export async function verifyEmail(context: SceneContext, email: string) {
  await openSignIn(context)
  await submitEmail(context, email)
  await enterMailedCode(context, email)
}

export async function submitProfile(context: SceneContext, displayName = 'Erika Mustermann') {
  const { page, t } = context
  await page.getByLabel(t('onboarding.displayName')).fill(displayName)
  await page.getByRole('checkbox').click()
  await clickButton(context, t('common.continue'))
}

export async function choosePin(
  context: SceneContext,
  pin: string,
  title: string = context.t('onboarding.pinTitle'),
) {
  await enterPin(context, pin, title)
  await enterPin(context, pin, context.t('security.repeatPinTitle'))
}

/** Creates an account through the screens, allows notifications and ends in the Inbox. */
export async function signUp(
  context: SceneContext,
  { email = createEmailAddress(), displayName = 'Erika Mustermann', pin = DEV_PIN } = {},
) {
  await verifyEmail(context, email)
  await submitProfile(context, displayName)
  await choosePin(context, pin)
  await clickButton(context, context.t('onboarding.enableNotifications'))
  await getHeading(context, context.t('navigation.inbox')).waitFor()
  return { email, pin }
}

/** Keeps the app in the background for `durationMs` of the page's clock. */
export async function suspendApp({ page, app }: SceneContext, durationMs = 300_000) {
  await app.callControl('setForeground', false)
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + durationMs)
  await app.callControl('setForeground', true)
}

export async function enterWrongPins(context: SceneContext, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await enterPin(context, WRONG_PIN)
}

/** Requests a PIN reset from the lock screen. */
export async function requestOwnPinReset(context: SceneContext, email: string) {
  const { t } = context
  await clickButton(context, t('auth.forgotPin'))
  await clickButton(context, t('auth.startReset'))
  await enterMailedCode(context, email)
  await getHeading(context, t('auth.resetPendingTitle')).waitFor()
}

/** Posts `fields` with a fresh mailed code, as another device would. */
async function postWithMailedCode(
  { page, backend }: SceneContext,
  email: string,
  path: string,
  fields = {},
) {
  const postJson = (url: string, data: object) =>
    page.request.post(API_URL + url, { data, failOnStatusCode: true })
  const { challengeId } = await (await postJson('/auth/code', { email })).json()
  await postJson(path, { challengeId, code: await backend.getMailedCode(email), ...fields })
}

export async function requestRemotePinReset(context: SceneContext, { email }: Member) {
  await postWithMailedCode(context, email, '/auth/pin-reset')
  await context.app.sync()
}

export function createRemoteSession(
  context: SceneContext,
  { email, pin }: Member,
  deviceName?: string,
) {
  return postWithMailedCode(context, email, '/auth/session', { pin, deviceName })
}
