import type { Scene } from '../support/scene'
import { lockScenes } from './lock'
import { onboardingScenes } from './onboarding'
import { securityScenes } from './security'
import { signInScenes } from './signIn'

export const authScenes: Scene[] = [
  ...signInScenes,
  ...onboardingScenes,
  ...lockScenes,
  ...securityScenes,
]
