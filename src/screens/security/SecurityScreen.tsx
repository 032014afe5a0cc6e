import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { RadioRow } from '@/components/RadioRow'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { PinResetBanner } from '@/components/security/PinResetBanner'
import { LOCK_DELAYS_MS, type LockDelay } from '@/config/lockPolicy'
import type { ScreenProps } from '@/navigation/routes'
import { lockDelayStore } from '@/store/lockStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { BiometricsRow } from './BiometricsRow'

const LOCK_DELAYS = Object.keys(LOCK_DELAYS_MS) as LockDelay[]

/** The PIN, the sign-in address and the settings of the app lock. */
export function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactNode {
  const { t } = useTranslation()
  const email = useMailboxStore((state) => state.profile?.email)
  const selectedDelay = lockDelayStore.useStore((state) => state.value)

  return (
    <Screen
      title={t('security.title')}
      onBack={() => navigation.goBack()}
      banner={<PinResetBanner />}
    >
      <SectionHeader title={t('security.signInSection')} />
      <CardList>
        <ListRow
          icon="dialpad"
          title={t('security.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon="at"
          title={t('security.changeEmail')}
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </CardList>
      <SectionHeader title={t('security.unlockSection')} />
      <CardList>
        <BiometricsRow />
      </CardList>
      <SectionHeader title={t('security.delaySection')} />
      <CardList role="radiogroup" aria-label={t('security.delaySection')}>
        {LOCK_DELAYS.map((delay) => (
          <RadioRow
            key={delay}
            title={t(`security.${delay}`)}
            isSelected={delay === selectedDelay}
            onPress={() => lockDelayStore.saveValue(delay)}
          />
        ))}
      </CardList>
    </Screen>
  )
}
