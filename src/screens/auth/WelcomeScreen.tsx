import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { GUTTER_PT } from '@/config/layout'
import type { ScreenProps } from '@/navigation/routes'
import { useSessionStore } from '@/store/sessionStore'

import { WelcomeHeader } from './WelcomeHeader'

const FEATURES = [
  { name: 'proof', icon: 'email-check-outline' },
  { name: 'scan', icon: 'line-scan' },
  { name: 'archive', icon: 'shield-lock-outline' },
] as const

/** Says what Siegelpost is for, or that the session has expired, and leads to sign-in. */
export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isExpired = useSessionStore((state) => state.status === 'expired')

  return (
    <View className="flex-1 bg-background">
      <View className="bg-header" style={{ height: insets.top }} />
      <ScrollView bounces={false} contentContainerClassName="grow" tabIndex={0}>
        <WelcomeHeader />
        <View className="grow px-2.5 pt-4">
          {isExpired && (
            <View className="px-3.5 pb-2">
              <Banner
                isInline
                tone="warning"
                icon="clock-alert-outline"
                title={t('auth.expiredTitle')}
                text={t('auth.expiredText')}
              />
            </View>
          )}
          {FEATURES.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`auth.${name}Title`)}
              subtitle={t(`auth.${name}Text`)}
            />
          ))}
        </View>
        <View className="items-center px-6">
          <Button
            variant="text"
            size="compact"
            label={t('legal.title')}
            onPress={() => navigation.navigate('LegalIndex')}
          />
        </View>
      </ScrollView>
      <View
        className="gap-3 px-6 pt-2"
        style={{ paddingBottom: Math.max(insets.bottom, GUTTER_PT) }}
      >
        <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
        {!isExpired && (
          <Text variant="caption" tone="muted" className="text-center">
            {t('auth.newMemberHint')}
          </Text>
        )}
      </View>
    </View>
  )
}
