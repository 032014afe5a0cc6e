import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IconName } from './Icon'
import { TabBarItem } from './TabBarItem'

const MIN_BOTTOM_INSET_PT = 8

export type TabIcons = Record<string, { default: IconName; selected: IconName }>

type Props = BottomTabBarProps & {
  /** The outlined and the filled icon of each route name. */
  icons: TabIcons
}

/** The bottom tab bar. It reads `title`, `tabBarBadge` and `tabBarAccessibilityLabel`. */
export function TabBar({ state, descriptors, navigation, insets, icons }: Props): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface px-1.5"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_INSET_PT) }}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options
        const isSelected = index === state.index

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          })
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params)
        }

        return (
          <TabBarItem
            key={route.key}
            label={options?.title ?? route.name}
            accessibilityLabel={options?.tabBarAccessibilityLabel}
            icon={icons[route.name]?.[isSelected ? 'selected' : 'default']}
            badgeCount={Number(options?.tabBarBadge ?? 0)}
            isSelected={isSelected}
            onPress={selectTab}
          />
        )
      })}
    </View>
  )
}
