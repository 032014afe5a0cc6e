import { clickButton, waitForText } from '../steps/controls'
import { findDemoMessage, receiveMessage } from '../steps/reading'
import type { Scene, SceneContext } from '../support/scene'

async function openProof(context: SceneContext, expectedText: string) {
  const { message } = await receiveMessage(context)
  await context.app.openScreen('Proof', { messageId: message.id })
  await waitForText(context, expectedText)
}

async function openDemoProof(context: SceneContext) {
  const { id } = await findDemoMessage(context, 'Kündigung Stromvertrag')
  await context.app.openScreen('Proof', { messageId: id })
  await waitForText(context, context.t('proof.signature.passed'))
}

export const proofScenes: Scene[] = [
  { name: 'passed', open: openDemoProof },
  {
    name: 'details',
    async open(context) {
      await openDemoProof(context)
      await clickButton(context, context.t('proof.details'))
      await context.page.getByText(context.t('proof.scope')).scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'failed',
    async open(context) {
      const { page, t } = context
      await page.route('**/jwks.json', (route) => route.fulfill({ json: { keys: [] } }))
      await openProof(context, t('proof.signature.failed'))
    },
  },
  {
    name: 'not-run',
    async open(context) {
      await context.app.failRoute('GET /.well-known/jwks.json')
      await openProof(context, context.t('proof.signature.notRun'))
    },
  },
  {
    name: 'loading',
    async open(context) {
      await context.app.holdRoute('GET /messages/*')
      await openProof(context, context.t('proof.title'))
    },
  },
  {
    name: 'error',
    async open(context) {
      await context.app.failRoute('GET /messages/*')
      await openProof(context, context.t('proof.failedTitle'))
    },
  },
  {
    name: 'offline',
    async open(context) {
      const { message } = await receiveMessage(context)
      await context.app.goOffline()
      await context.app.openScreen('Proof', { messageId: message.id })
      await waitForText(context, context.t('proof.offlineTitle'))
    },
  },
  {
    name: 'exporting',
    async open(context) {
      await context.app.holdRoute('GET /messages/*/evidence')
      await openProof(context, context.t('proof.signature.passed'))
      await clickButton(context, context.t('proof.export'))
      await waitForText(context, context.t('proof.exporting'))
    },
  },
]
