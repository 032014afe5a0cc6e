import { enterWrongPins, requestOwnPinReset, suspendApp } from '../steps/auth'
import { clickButton, getHeading } from '../steps/controls'
import type { Scene, SceneContext } from '../support/scene'

async function openLockScreen(context: SceneContext) {
  const member = await context.app.signInAsNewMember()
  await suspendApp(context)
  return member
}

export const lockScenes: Scene[] = [
  {
    name: 'pin',
    open: async (context) => {
      const { page, app } = context
      await app.signInAsNewMember()
      await app.openScreen('Security')
      await page.getByRole('switch').click()
      await page.getByRole('switch', { checked: true }).waitFor()
      await app.callControl('setBiometricsResult', false)
      await suspendApp(context)
      for (const digit of '4819') await clickButton(context, digit)
    },
  },
  {
    name: 'blocked',
    open: async (context) => {
      await openLockScreen(context)
      await enterWrongPins(context, 5)
      await getHeading(context, context.t('lock.blockedTitle')).waitFor()
    },
  },
  {
    name: 'forgot-pin',
    open: async (context) => {
      await openLockScreen(context)
      await clickButton(context, context.t('auth.forgotPin'))
      await getHeading(context, context.t('auth.forgotPin')).waitFor()
    },
  },
  {
    name: 'reset-pending',
    open: async (context) => requestOwnPinReset(context, (await openLockScreen(context)).email),
  },
  {
    name: 'reset-without-screen-lock',
    open: async (context) => {
      await context.app.callControl('setAuthenticator', 'none')
      await requestOwnPinReset(context, (await openLockScreen(context)).email)
    },
  },
]
