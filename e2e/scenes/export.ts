import { clickButton, waitForText } from '../steps/controls'
import type { Scene, SceneContext } from '../support/scene'

async function openExport(context: SceneContext) {
  await context.app.openDemoMailbox()
  await context.app.openScreen('ExportArchive')
  await waitForText(context, context.t('archiveExport.heading'))
}

export const exportScenes: Scene[] = [
  { name: 'scope', open: openExport },
  {
    name: 'offline',
    async open(context) {
      await openExport(context)
      await context.app.goOffline()
      await waitForText(context, context.t('archiveExport.offline'))
    },
  },
  {
    name: 'running',
    async open(context) {
      await context.app.holdRoute('GET /account/export')
      await openExport(context)
      await clickButton(context, context.t('archiveExport.start'))
      await waitForText(context, context.t('archiveExport.exportingText'))
    },
  },
  {
    name: 'ready',
    async open(context) {
      await openExport(context)
      await clickButton(context, context.t('archiveExport.start'))
      await waitForText(context, context.t('archiveExport.readyTitle'))
    },
  },
]
