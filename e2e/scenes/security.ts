import { DEV_PIN } from '../../dev/testLogin'
import { createRemoteSession, enterPin, requestRemotePinReset } from '../steps/auth'
import { clickButton, getHeading } from '../steps/controls'
import type { Scene, SceneContext } from '../support/scene'

async function openDevices(context: SceneContext, deviceNames: (string | undefined)[]) {
  const member = await context.app.signInAsNewMember()
  for (const name of deviceNames) await createRemoteSession(context, member, name)
  await context.app.openScreen('Devices')
  await getHeading(context, context.t('security.currentDevice')).waitFor()
}

async function showResetBanner(context: SceneContext) {
  await requestRemotePinReset(context, await context.app.signInAsNewMember())
  await context.page.getByRole('alert').waitFor()
}

export const securityScenes: Scene[] = [
  {
    name: 'overview',
    open: async ({ page, app }) => {
      await app.signInAsNewMember()
      await app.openScreen('Security')
      await page.getByRole('switch', { disabled: false }).waitFor()
    },
  },
  { name: 'reset-banner', open: showResetBanner },
  {
    name: 'cancel-reset',
    open: async (context) => {
      await showResetBanner(context)
      await clickButton(context, context.t('security.cancelReset'))
      await getHeading(context, context.t('auth.pinTitle')).waitFor()
    },
  },
  {
    name: 'reset-cancelled',
    open: async (context) => {
      await showResetBanner(context)
      await clickButton(context, context.t('security.cancelReset'))
      await enterPin(context, DEV_PIN)
      await context.page
        .getByRole('button', { name: context.t('security.dismissNotice') })
        .waitFor()
    },
  },
  {
    name: 'change-pin-offline',
    open: async (context) => {
      await context.app.signInAsNewMember()
      await context.app.goOffline()
      await context.app.openScreen('ChangePin')
      await getHeading(context, context.t('security.currentPinTitle')).waitFor()
    },
  },
  {
    name: 'change-pin-repeat',
    open: async (context) => {
      const { app, t } = context
      await app.signInAsNewMember()
      await app.openScreen('ChangePin')
      await enterPin(context, DEV_PIN, t('security.currentPinTitle'))
      await enterPin(context, '730514', t('security.newPinTitle'))
      await getHeading(context, t('security.repeatPinTitle')).waitFor()
    },
  },
  {
    name: 'change-email',
    open: async (context) => {
      await context.app.signInAsNewMember()
      await context.app.openScreen('ChangeEmail')
      await enterPin(context, DEV_PIN)
      await getHeading(context, context.t('security.newEmailTitle')).waitFor()
    },
  },
  {
    name: 'devices',
    open: (context) =>
      openDevices(context, [undefined, 'Galaxy Tab S10 Ultra 5G Enterprise Edition', 'iPhone 17']),
  },
  { name: 'devices-single', open: (context) => openDevices(context, []) },
  {
    name: 'devices-sign-out',
    open: async (context) => {
      await openDevices(context, ['iPhone 17'])
      await clickButton(context, context.t('security.signOutDevice', { name: 'iPhone 17' }))
      await context.page.getByRole('dialog').waitFor()
    },
  },
  {
    name: 'devices-loading',
    open: async ({ page, app }) => {
      await app.holdRoute('GET /auth/sessions')
      await app.signInAsNewMember()
      await app.openScreen('Devices')
      await page.getByRole('progressbar').waitFor()
    },
  },
  {
    name: 'devices-error',
    open: async (context) => {
      await context.app.failRoute('GET /auth/sessions')
      await context.app.signInAsNewMember()
      await context.app.openScreen('Devices')
      await getHeading(context, context.t('security.devicesErrorTitle')).waitFor()
    },
  },
]
