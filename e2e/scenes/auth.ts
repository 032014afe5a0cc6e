import type { Scene } from '../support/scene'

export const authScenes: Scene[] = []
