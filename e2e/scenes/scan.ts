import { clickButton, getButton, openDialog, waitForText } from '../steps/controls'
import { capturePages, getThumbnail, openScanner } from '../steps/scan'
import type { Scene, SceneContext } from '../support/scene'

async function scanPages(context: SceneContext, pageCount: number) {
  await openScanner(context)
  await capturePages(context, pageCount)
}

async function reviewLastPage(context: SceneContext, pageCount: number) {
  await scanPages(context, pageCount)
  await getThumbnail(context, pageCount).click()
  await getButton(context, context.t('scan.keepPage')).waitFor()
}

export const scanScenes: Scene[] = [
  {
    name: 'camera-denied',
    async open(context) {
      await context.app.callControl('setPermissionAnswer', 'denied')
      await openScanner(context)
      await waitForText(context, context.t('scan.permissionTitle'))
    },
  },
  {
    name: 'camera-empty',
    async open(context) {
      await openScanner(context)
      await waitForText(context, context.t('scan.frameHint'))
    },
  },
  { name: 'camera-pages', open: (context) => scanPages(context, 2) },
  { name: 'camera-full', open: (context) => scanPages(context, 30) },
  {
    name: 'camera-discard-dialog',
    async open(context) {
      await scanPages(context, 2)
      await openDialog(context, context.t('common.close'))
    },
  },
  {
    name: 'camera-building',
    async open(context) {
      await scanPages(context, 2)
      // The preview's image editor then never finishes the first page.
      await context.page.evaluate(() => {
        window.createImageBitmap = () => new Promise(() => {})
      })
      await openDialog(context, context.t('common.done'))
    },
  },
  { name: 'page-review', open: (context) => reviewLastPage(context, 2) },
  {
    name: 'page-crop',
    async open(context) {
      await reviewLastPage(context, 1)
      await clickButton(context, context.t('scan.crop'))
      await waitForText(context, context.t('scan.cropHint'))
    },
  },
  {
    name: 'page-remove-dialog',
    async open(context) {
      await reviewLastPage(context, 1)
      await openDialog(context, context.t('common.remove'))
    },
  },
]
