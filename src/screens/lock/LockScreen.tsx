import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BrandMark } from '@/components/BrandMark'
import { Screen } from '@/components/Screen'
import { useLockStore } from '@/store/lockStore'

import { PinRecovery } from './PinRecovery'
import { UnlockOptions } from './UnlockOptions'

/** Covers the mailbox: with the mark in the background, and with the ways to unlock once locked. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation()
  const isUnlockRequired = useLockStore((state) => state.isUnlockRequired)
  const [isRecovering, setIsRecovering] = useState(false)

  if (!isUnlockRequired) {
    return (
      <View className="flex-1 items-center justify-center bg-header">
        <BrandMark />
      </View>
    )
  }
  if (isRecovering) return <PinRecovery onClose={() => setIsRecovering(false)} />
  return (
    <Screen title={t('common.appName')}>
      <UnlockOptions onRecover={() => setIsRecovering(true)} />
    </Screen>
  )
}
