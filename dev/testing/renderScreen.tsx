import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { renderAsync } from '@testing-library/react-native'

import { App } from '@/App'
import { OverlayHost } from '@/components/OverlayHost'
import { ThemeProvider } from '@/components/theme/ThemeProvider'
import { useToasts } from '@/hooks/useToasts'
import { RootStack } from '@/navigation/RootStack'
import type { RootStackParamList } from '@/navigation/routes'
import { queryClient } from '@/sdk/queryClient'

import type { TestApp } from './session'

/** Renders the whole app from its first screen, app lock included. */
export function renderApp({ platform }: TestApp) {
  return renderAsync(<App platform={platform} />)
}

function StackWithToasts() {
  useToasts()
  return (
    <OverlayHost>
      <RootStack />
    </OverlayHost>
  )
}

/** Renders the app's real stack with one screen open, above the tabs. Sign in first. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  const navigation = createNavigationContainerRef<RootStackParamList>()
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }]
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <NavigationContainer ref={navigation} initialState={{ routes }}>
          <StackWithToasts />
        </NavigationContainer>
      </ThemeProvider>
    </QueryClientProvider>,
  )
  return navigation
}
