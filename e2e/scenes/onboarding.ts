import { DEV_PIN } from '../../dev/testLogin'
import { choosePin, enterPin, submitProfile } from '../steps/auth'
import { clickButton, getHeading } from '../steps/controls'
import type { Scene, SceneContext } from '../support/scene'

async function openProfileStep(context: SceneContext) {
  await context.app.signInAsNewMember({ isOnboarded: false })
  await getHeading(context, context.t('onboarding.profileTitle')).waitFor()
}

async function openPinStep(context: SceneContext) {
  await openProfileStep(context)
  await submitProfile(context)
}

export const onboardingScenes: Scene[] = [
  { name: 'profile', open: openProfileStep },
  {
    name: 'profile-invalid',
    open: async (context) => {
      await openProfileStep(context)
      await context.page.getByLabel(context.t('onboarding.contactEmail')).fill('erika@')
      await clickButton(context, context.t('common.continue'))
      await context.page.getByText(context.t('onboarding.consentRequired')).waitFor()
    },
  },
  {
    name: 'weak-pin',
    open: async (context) => {
      await openPinStep(context)
      await enterPin(context, '123456', context.t('onboarding.pinTitle'))
      await context.page.getByRole('alert').waitFor()
    },
  },
  {
    name: 'pin-unconfirmed',
    open: async (context) => {
      await context.app.failRoute('PUT /account/pin')
      await openPinStep(context)
      await choosePin(context, DEV_PIN)
      await getHeading(context, context.t('security.pinUnconfirmedTitle')).waitFor()
    },
  },
  {
    name: 'notifications',
    open: async (context) => {
      await openPinStep(context)
      await choosePin(context, DEV_PIN)
      await getHeading(context, context.t('onboarding.notificationsTitle')).waitFor()
    },
  },
]
