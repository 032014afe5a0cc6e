import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { getPlatform } from '@/platform'

import { AccountSection } from './AccountSection'
import { AppSection } from './AppSection'
import { HelpSection } from './HelpSection'
import { ProfileCard } from './ProfileCard'
import { SecuritySection } from './SecuritySection'

/** The profile, the app's settings and the account's actions. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation()

  return (
    <Screen
      title={t('common.settings')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
    >
      <ProfileCard onPress={() => navigation.navigate('EditProfile')} />
      <AppSection />
      <SecuritySection />
      <HelpSection />
      <AccountSection />
      <Text variant="caption" tone="muted" className="pt-2 text-center">
        {t('settings.version', { version: getPlatform().device.appVersion })}
      </Text>
    </Screen>
  )
}
