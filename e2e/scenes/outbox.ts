import type { Scene } from '../support/scene'

export const outboxScenes: Scene[] = []
