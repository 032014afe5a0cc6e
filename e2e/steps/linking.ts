import type { SceneContext } from '../support/scene'
import { clickButton, openTab } from './controls'

export const LONG_ORGANIZATION_NAME =
  'Gemeinnützige Wohnungsbaugenossenschaft der Eisenbahnerinnen und Eisenbahner für Berlin, Brandenburg und Vorpommern e. G'

/** Signs in a new member who is linked to one organization. */
export async function signInLinked({ app, backend }: SceneContext, name?: string) {
  const member = await app.signInAsNewMember()
  const organization = await backend.createOrganization({ name })
  const { connectionId } = await organization.linkMember(member)
  await app.sync()
  return {
    member,
    organization,
    revokeConnection: () => organization.revokeConnection(connectionId),
  }
}

export function openOrganizationsTab(context: SceneContext) {
  return openTab(context, context.t('navigation.organizations'))
}

export async function submitCode(context: SceneContext, code: string) {
  const { page, t } = context
  await page.getByRole('textbox', { name: t('organizations.codeLabel') }).fill(code)
  await clickButton(context, t('common.continue'))
}
