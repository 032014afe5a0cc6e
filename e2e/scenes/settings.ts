import type { Scene } from '../support/scene'

export const settingsScenes: Scene[] = []
