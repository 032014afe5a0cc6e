import * as SplashScreen from 'expo-splash-screen'
import { AppState, type AppStateStatus } from 'react-native'

import type { AppLifecycle } from '../system'

function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background'
}

/** Keeps the splash screen visible until `lifecycle.hideSplashScreen` is called. */
export function keepSplashScreen(): void {
  void SplashScreen.preventAutoHideAsync()
}

export const lifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),

  onChange(handler) {
    let wasInForeground = isForegroundState(AppState.currentState)
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = isForegroundState(state)
      if (isInForeground === wasInForeground) return
      wasInForeground = isInForeground
      handler(isInForeground)
    })
    return () => subscription.remove()
  },

  hideSplashScreen: SplashScreen.hide,
}
