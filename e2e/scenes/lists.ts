import type { Scene } from '../support/scene'

export const listsScenes: Scene[] = []
