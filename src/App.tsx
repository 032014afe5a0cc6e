import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ThemeProvider } from './components/theme/ThemeProvider'
import { RootNavigator } from './navigation/RootNavigator'
import type { Platform } from './platform'
import { queryClient } from './sdk/queryClient'
import { startApp } from './services/startup'
import { useSessionStore } from './store/sessionStore'

/** Starts the services on `platform` and mounts the providers. The splash screen covers startup. */
export function App({ platform }: { platform: Platform }): ReactNode {
  const isStarting = useSessionStore((state) => state.status === 'starting')
  useEffect(() => void startApp(platform), [platform])

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>{!isStarting && <RootNavigator />}</ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
