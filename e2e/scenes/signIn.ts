import { enterPin, openSignIn, submitEmail, verifyEmail, WRONG_PIN } from '../steps/auth'
import { clickButton, getHeading } from '../steps/controls'
import { createEmailAddress } from '../support/backend'
import type { Scene, SceneContext } from '../support/scene'

async function openCodeStep(context: SceneContext) {
  await openSignIn(context)
  await submitEmail(context, createEmailAddress())
  return context.page.getByLabel(context.t('auth.codeLabel'))
}

async function openPinStep(context: SceneContext) {
  await verifyEmail(context, (await context.backend.createMember()).email)
}

async function openLegalIndex(context: SceneContext) {
  await context.app.open()
  await clickButton(context, context.t('legal.title'))
  await getHeading(context, context.t('legal.title')).waitFor()
}

export const signInScenes: Scene[] = [
  {
    name: 'welcome',
    open: async ({ page, app, t }) => {
      await app.open()
      await page.getByText(t('auth.tagline')).waitFor()
    },
  },
  {
    name: 'welcome-expired',
    open: async ({ page, app, t }) => {
      await (await app.signInAsNewMember()).expireSessions()
      await app.sync()
      await page.getByText(t('auth.expiredTitle')).waitFor()
    },
  },
  {
    name: 'sign-in-email',
    open: async (context) => {
      await openSignIn(context)
      await getHeading(context, context.t('auth.emailTitle')).waitFor()
    },
  },
  {
    name: 'sign-in-email-offline',
    open: async (context) => {
      await context.app.goOffline()
      await openCodeStep(context)
      await context.page.getByRole('alert').waitFor()
    },
  },
  { name: 'sign-in-code', open: async (context) => (await openCodeStep(context)).fill('481') },
  {
    name: 'sign-in-code-failed',
    open: async (context) => {
      const { page, app, t } = context
      await app.failRoute('POST /auth/session')
      await (await openCodeStep(context)).fill('481207')
      await page.clock.setSystemTime(Date.now() + 30_000)
      await page.getByRole('button', { name: t('auth.resendCode') }).waitFor()
    },
  },
  {
    name: 'sign-in-wrong-pin',
    open: async (context) => {
      await openPinStep(context)
      await enterPin(context, WRONG_PIN)
      await context.page.getByRole('alert').waitFor()
    },
  },
  {
    name: 'sign-in-reset-pending',
    open: async (context) => {
      await openPinStep(context)
      await clickButton(context, context.t('auth.forgotPin'))
      await clickButton(context, context.t('auth.startReset'))
      await getHeading(context, context.t('auth.resetPendingTitle')).waitFor()
    },
  },
  {
    name: 'crash',
    open: async (context) => {
      await context.app.signInAsNewMember()
      await context.page.evaluate(() => (console.error = () => {}))
      // The screen throws without its route parameters.
      await context.app.openScreen('Message')
      await getHeading(context, context.t('errors.crashTitle')).waitFor()
    },
  },
  { name: 'legal-index', open: openLegalIndex },
  {
    name: 'legal-document',
    open: async (context) => {
      await openLegalIndex(context)
      await clickButton(context, context.t('legal.privacy'))
      await context.page.getByText('Musterbetrieb').first().waitFor()
    },
  },
  {
    name: 'legal-loading',
    open: async (context) => {
      await context.app.holdRoute('GET /legal/*')
      await openLegalIndex(context)
      await clickButton(context, context.t('legal.terms'))
      await context.page.getByRole('progressbar').waitFor()
    },
  },
  {
    name: 'legal-offline',
    open: async (context) => {
      await context.app.goOffline()
      await openLegalIndex(context)
      await clickButton(context, context.t('legal.imprint'))
      await getHeading(context, context.t('legal.errorTitle')).waitFor()
    },
  },
]
