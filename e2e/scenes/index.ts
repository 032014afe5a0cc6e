import { authScenes } from './auth'
import { listsScenes } from './lists'
import { outboxScenes } from './outbox'
import { readingScenes } from './reading'
import { scanScenes } from './scan'
import { settingsScenes } from './settings'

const scenesByArea = {
  auth: authScenes,
  lists: listsScenes,
  reading: readingScenes,
  outbox: outboxScenes,
  scan: scanScenes,
  settings: settingsScenes,
}

export const scenes = Object.entries(scenesByArea).flatMap(([area, areaScenes]) =>
  areaScenes.map((scene) => ({ ...scene, area })),
)
