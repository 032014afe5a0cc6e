import type { SceneContext } from '../support/scene'
import { getButton, signInLinked } from './outboxSetup'

export async function openScanner(context: SceneContext) {
  await signInLinked(context)
  await context.app.openScreen('Compose')
  await getButton(context, context.t('compose.scan')).click()
}

export function getThumbnail(context: SceneContext, pageNumber: number) {
  return getButton(context, context.t('scan.editPage', { pageNumber }))
}

export async function capturePages(context: SceneContext, pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await getButton(context, context.t('scan.takePhoto')).click()
    await getThumbnail(context, pageNumber).waitFor()
  }
}

export async function openOrganizationsTab({ page, t }: SceneContext) {
  await page.getByRole('tab', { name: t('navigation.organizations') }).click()
}

export async function submitCode(context: SceneContext, code: string) {
  const { page, t } = context
  await page.getByRole('textbox', { name: t('organizations.codeLabel') }).fill(code)
  await getButton(context, t('common.continue')).click()
}
