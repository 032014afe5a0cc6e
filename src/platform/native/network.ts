import NetInfo from '@react-native-community/netinfo'

import type { NetworkStatus } from '../system'

/** Call once: configuring NetInfo again discards its listeners. */
export function createNetworkStatus(apiUrl: string): NetworkStatus {
  const reporters = new Set<(isConnected: boolean) => void>()

  // The default probe, and Android's own verdict, depend on a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
    reachabilityTest(response) {
      const isHealthy = response.status === 204
      // NetInfo still forwards Android's verdict, and corrects it only when the probe's changes.
      if (isHealthy) reporters.forEach((reportState) => reportState(true))
      return Promise.resolve(isHealthy)
    },
  })

  return {
    onChange(handler) {
      let wasConnected: boolean | undefined
      const reportState = (isConnected: boolean): void => {
        if (isConnected === wasConnected) return
        wasConnected = isConnected
        handler(isConnected)
      }
      reporters.add(reportState)
      // null means "not known yet", which must not delay a request.
      const unsubscribe = NetInfo.addEventListener((state) =>
        reportState(state.isConnected !== false && state.isInternetReachable !== false),
      )
      return () => {
        reporters.delete(reportState)
        unsubscribe()
      }
    },
  }
}
