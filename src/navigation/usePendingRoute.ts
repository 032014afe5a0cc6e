import { CommonActions, StackActions, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { useLockStore } from '@/store/lockStore'
import { usePendingRouteStore } from '@/store/pendingRouteStore'

/** Opens the target of a link or notification once unlocked, since opening a letter marks it read. */
export function usePendingRoute(): void {
  const navigation = useNavigation()
  const route = usePendingRouteStore((state) => state.route)
  const isLocked = useLockStore((state) => state.isLocked)

  useEffect(() => {
    if (!route || isLocked) return
    usePendingRouteStore.setState({ route: null })
    navigation.dispatch(
      route.name === 'Tabs'
        ? CommonActions.navigate(route.name, route.params, { pop: true })
        : StackActions.push(route.name, route.params),
    )
  }, [navigation, route, isLocked])
}
