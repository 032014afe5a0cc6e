import type { Scene } from '../support/scene'

export const scanScenes: Scene[] = []
