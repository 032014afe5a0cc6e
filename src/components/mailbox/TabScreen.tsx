import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '../Screen'
import { PinResetBanner } from '../security/PinResetBanner'
import { OfflineBanner } from './OfflineBanner'

/** The frame of the four tabs: the Settings button and the offline and PIN reset banners. */
export function TabScreen(props: Omit<ComponentProps<typeof Screen>, 'banner'>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen
      actions={[
        {
          icon: 'cog-outline',
          label: t('common.settings'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      banner={
        <>
          <OfflineBanner />
          <PinResetBanner />
        </>
      }
      {...props}
    />
  )
}
