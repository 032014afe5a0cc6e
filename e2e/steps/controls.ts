import type { SceneContext } from '../support/scene'

type PageContext = Pick<SceneContext, 'page'>

export function getButton({ page }: PageContext, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function clickButton(context: PageContext, name: string | RegExp) {
  return getButton(context, name).click()
}

export function getHeading({ page }: PageContext, name: string) {
  return page.getByRole('heading', { name, exact: true })
}

export function openTab({ page }: PageContext, name: string) {
  return page.getByRole('tab', { name }).click()
}

export async function openDialog(context: PageContext, buttonName: string | RegExp) {
  await clickButton(context, buttonName)
  await context.page.getByRole('dialog').waitFor()
}

export async function waitForText({ page }: PageContext, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor()
}
