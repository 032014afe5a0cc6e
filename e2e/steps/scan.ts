import type { SceneContext } from '../support/scene'
import { clickButton, getButton } from './controls'
import { signInLinked } from './linking'

export async function openScanner(context: SceneContext) {
  await signInLinked(context)
  await context.app.openScreen('Compose')
  await clickButton(context, context.t('compose.scan'))
}

export function getThumbnail(context: SceneContext, pageNumber: number) {
  return getButton(context, context.t('scan.editPage', { pageNumber }))
}

export async function capturePages(context: SceneContext, pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await clickButton(context, context.t('scan.takePhoto'))
    await getThumbnail(context, pageNumber).waitFor()
  }
}
