import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TabBar, type TabIcons } from '@/components/TabBar'
import { useUnsentCount } from '@/hooks/useUnsentCount'
import { ArchiveScreen } from '@/screens/archive/ArchiveScreen'
import { InboxScreen } from '@/screens/inbox/InboxScreen'
import { OrganizationsScreen } from '@/screens/organizations/OrganizationsScreen'
import { SentScreen } from '@/screens/sent/SentScreen'
import { selectUnreadCount } from '@/services/messages/unread'
import { useMailboxStore } from '@/store/mailboxStore'

import type { TabParamList } from './routes'
import { usePendingRoute } from './usePendingRoute'

const Tab = createBottomTabNavigator<TabParamList>()

const TAB_ICONS: TabIcons = {
  Inbox: { default: 'email-outline', selected: 'email' },
  Sent: { default: 'send-outline', selected: 'send' },
  Archive: { default: 'archive-outline', selected: 'archive' },
  Organizations: { default: 'office-building-outline', selected: 'office-building' },
}

/** The four tabs, with the counts of unread and unsent letters. */
export function Tabs(): ReactNode {
  const { t } = useTranslation()
  const unreadCount = useMailboxStore(selectUnreadCount)
  const unsentCount = useUnsentCount()
  usePendingRoute()

  const inboxLabel =
    unreadCount > 0 ? t('navigation.inboxWithUnread', { count: unreadCount }) : undefined
  const sentLabel =
    unsentCount > 0 ? t('navigation.sentWithUnsent', { count: unsentCount }) : undefined

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          title: t('navigation.inbox'),
          tabBarBadge: unreadCount,
          tabBarAccessibilityLabel: inboxLabel,
        }}
      />
      <Tab.Screen
        name="Sent"
        component={SentScreen}
        options={{
          title: t('navigation.sent'),
          tabBarBadge: unsentCount,
          tabBarAccessibilityLabel: sentLabel,
        }}
      />
      <Tab.Screen
        name="Archive"
        component={ArchiveScreen}
        options={{ title: t('navigation.archive') }}
      />
      <Tab.Screen
        name="Organizations"
        component={OrganizationsScreen}
        options={{ title: t('navigation.organizations') }}
      />
    </Tab.Navigator>
  )
}
