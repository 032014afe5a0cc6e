import { NavigationContainer } from '@react-navigation/native'
import { useEffect, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { OverlayHost } from '@/components/OverlayHost'
import { useNavigationTheme } from '@/components/theme/useNavigationTheme'
import { useToasts } from '@/hooks/useToasts'
import { getPlatform } from '@/platform'
import { LockScreen } from '@/screens/lock/LockScreen'
import { FailureScreen } from '@/screens/startup/FailureScreen'
import { reportError } from '@/services/diagnostics/reportError'
import { loadStoredState } from '@/services/startup'
import { useLockStore } from '@/store/lockStore'
import { useSessionStore } from '@/store/sessionStore'

import { RootStack } from './RootStack'

/** What follows the splash screen: a failure, or the screens under the app lock. */
export function RootNavigator(): ReactNode {
  const { t } = useTranslation()
  const theme = useNavigationTheme()
  const hasStartupFailed = useSessionStore((state) => state.status === 'failed')
  const isLocked = useLockStore((state) => state.isLocked)
  useToasts()
  useEffect(() => getPlatform().lifecycle.hideSplashScreen(), [])

  if (hasStartupFailed) {
    return (
      <FailureScreen
        title={t('errors.startupTitle')}
        text={t('errors.startupText')}
        onRetry={loadStoredState}
      />
    )
  }
  return (
    <ErrorBoundary
      onError={reportError}
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen
          title={t('errors.crashTitle')}
          text={t('errors.crashText')}
          onRetry={resetErrorBoundary}
        />
      )}
    >
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <OverlayHost cover={isLocked && <LockScreen />}>
          <RootStack />
        </OverlayHost>
      </NavigationContainer>
    </ErrorBoundary>
  )
}
