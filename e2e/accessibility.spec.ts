import { scenes } from './scenes'
import { listSeriousFindings } from './support/axe'
import { expect, test } from './support/fixtures'
import { waitForStablePage } from './support/scene'

/** One scene of each screen and each kind of modal. `npm run screenshots` checks all scenes. */
const SCENE_NAMES = {
  auth: ['welcome', 'sign-in-code', 'legal-index', 'legal-document', 'crash'],
  onboarding: ['profile-invalid'],
  lock: ['pin'],
  lists: ['inbox-offline', 'archive-selection', 'archive-calendar'],
  message: ['received'],
  viewer: ['altered'],
  proof: ['details'],
  compose: ['reply', 'preview'],
  scan: ['camera-pages', 'page-review', 'page-crop'],
  outbox: ['sent-failed', 'item-failed'],
  organizations: ['list', 'detail-active', 'link-entry', 'link-confirmation', 'qr-other-code'],
  settings: ['top', 'delete-account', 'profile-invalid', 'storage-offline', 'feedback-invalid'],
  security: ['overview', 'cancel-reset', 'change-pin-offline', 'change-email', 'devices'],
  export: ['scope'],
}

for (const [area, names] of Object.entries(SCENE_NAMES)) {
  for (const name of names) {
    test(`${area}/${name} has no serious axe finding`, async ({ page, sceneContext }) => {
      await scenes.find((scene) => scene.area === area && scene.name === name).open(sceneContext)
      await waitForStablePage(page)

      expect(await listSeriousFindings(page)).toEqual([])
    })
  }
}
