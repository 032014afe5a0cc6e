import { composeScenes } from './compose'
import { exportScenes } from './export'
import { listsScenes } from './lists'
import { lockScenes } from './lock'
import { messageScenes } from './message'
import { onboardingScenes } from './onboarding'
import { organizationScenes } from './organizations'
import { outboxScenes } from './outbox'
import { proofScenes } from './proof'
import { scanScenes } from './scan'
import { securityScenes } from './security'
import { settingsScenes } from './settings'
import { signInScenes } from './signIn'
import { viewerScenes } from './viewer'

const scenesByArea = {
  auth: signInScenes,
  onboarding: onboardingScenes,
  lock: lockScenes,
  lists: listsScenes,
  message: messageScenes,
  viewer: viewerScenes,
  proof: proofScenes,
  compose: composeScenes,
  scan: scanScenes,
  outbox: outboxScenes,
  organizations: organizationScenes,
  settings: settingsScenes,
  security: securityScenes,
  export: exportScenes,
}

export const scenes = Object.entries(scenesByArea).flatMap(([area, areaScenes]) =>
  areaScenes.map((scene) => ({ ...scene, area })),
)
