import type { Scene } from '../support/scene'

export const readingScenes: Scene[] = []
