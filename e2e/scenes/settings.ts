import { sendMessage } from '../steps/compose'
import { clickButton, getButton, openDialog, waitForText } from '../steps/controls'
import { signInLinked } from '../steps/linking'
import { findDemoMessage, getPdfPage, openFirstAttachment, receiveMessage } from '../steps/reading'
import type { Scene, SceneContext } from '../support/scene'

async function openSettings(context: SceneContext) {
  await clickButton(context, context.t('common.settings'))
  await waitForText(context, context.t('settings.helpSection'))
}

async function openDemoSettings(context: SceneContext) {
  await context.app.openDemoMailbox()
  await openSettings(context)
  await getButton(context, /\d\s[KM]B/).waitFor()
}

async function openFeedback(context: SceneContext, text: string) {
  const { page, app, t } = context
  await app.signInAsNewMember()
  await app.openScreen('Feedback')
  await page.getByLabel(t('feedback.textLabel')).fill(text)
}

export const settingsScenes: Scene[] = [
  { name: 'top', open: openDemoSettings },
  {
    name: 'bottom-offline',
    async open(context) {
      await context.app.signInAsNewMember()
      await context.app.goOffline()
      await openSettings(context)
      await context.page.getByText(/^Siegelpost \d/).scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'language',
    async open(context) {
      await context.app.signInAsNewMember({ displayName: 'Şahin Łukasz Größe-'.repeat(4) })
      await openSettings(context)
      await openDialog(context, new RegExp(`^${context.t('settings.language')}`))
    },
  },
  {
    name: 'notifications-blocked',
    async open(context) {
      const { page, app, t } = context
      await app.callControl('setNotificationPermission', 'denied')
      await app.signInAsNewMember()
      await openSettings(context)
      await waitForText(context, t('settings.notificationsBlocked'))
      await page.getByRole('switch', { name: t('settings.notifications') }).click()
      await page.getByRole('dialog').waitFor()
    },
  },
  {
    name: 'sign-out-with-unsent',
    async open(context) {
      await signInLinked(context)
      await context.app.goOffline()
      await sendMessage(context)
      await openSettings(context)
      await openDialog(context, context.t('settings.signOut'))
    },
  },
  {
    name: 'delete-account',
    async open(context) {
      await openDemoSettings(context)
      await openDialog(context, context.t('settings.deleteAccount'))
      await context.page.getByRole('textbox').fill('DELETE')
    },
  },
  {
    name: 'profile-invalid',
    async open(context) {
      const { page, app, t } = context
      await app.signInAsNewMember()
      await app.openScreen('EditProfile')
      await page.getByLabel(t('onboarding.displayName')).fill(' ')
      await clickButton(context, t('common.save'))
      await waitForText(context, t('onboarding.nameRequired'))
    },
  },
  {
    name: 'storage',
    async open(context) {
      await openFirstAttachment(context, await findDemoMessage(context, 'Beitragsanpassung'))
      await getPdfPage(context).waitFor()
      await context.app.openScreen('Storage')
      await getButton(context, context.t('settings.removeDownloads')).waitFor()
      await context.page.getByRole('progressbar').waitFor({ state: 'hidden' })
    },
  },
  {
    name: 'storage-remove-dialog',
    async open(context) {
      await openFirstAttachment(context, (await receiveMessage(context)).message)
      await getPdfPage(context).waitFor()
      await context.app.openScreen('Storage')
      await openDialog(context, context.t('settings.removeDownloads'))
    },
  },
  {
    name: 'storage-offline',
    async open(context) {
      await context.app.signInAsNewMember()
      await context.app.goOffline()
      await context.app.openScreen('Storage')
      await waitForText(context, context.t('settings.storageErrorTitle'))
    },
  },
  {
    name: 'feedback-invalid',
    async open(context) {
      await openFeedback(context, 'Hallo')
      await clickButton(context, context.t('feedback.send'))
      await context.page.getByRole('alert').waitFor()
    },
  },
  {
    name: 'feedback-discard-dialog',
    async open(context) {
      await openFeedback(context, 'Hallo')
      await openDialog(context, context.t('common.back'))
    },
  },
  {
    name: 'feedback-sent',
    async open(context) {
      await openFeedback(context, 'Wie lege ich einen Ordner an?')
      await clickButton(context, context.t('feedback.send'))
      await waitForText(context, context.t('feedback.thanksTitle'))
    },
  },
]
