import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { usePendingPinReset } from '@/hooks/usePendingPinReset'
import { formatDateTime } from '@/i18n/formatDate'
import { pinResetCancelledStore } from '@/store/authStores'

import { Banner } from '../Banner'

/** Announces a pending PIN reset with its cancel button, or that the member's PIN has cancelled one. */
export function PinResetBanner(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const reset = usePendingPinReset()
  const wasCancelled = pinResetCancelledStore.useStore((state) => state.value)

  if (reset) {
    const time = formatDateTime(reset.effectiveAt)
    return (
      <Banner
        tone={reset.isOwn ? 'warning' : 'danger'}
        icon="lock-reset"
        title={t('auth.resetPendingTitle')}
        text={t(reset.isOwn ? 'security.ownResetBannerText' : 'security.resetBannerText', { time })}
        action={{
          label: t('security.cancelReset'),
          onPress: () => navigation.navigate('CancelPinReset'),
        }}
      />
    )
  }
  if (!wasCancelled) return null
  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      title={t('security.resetCancelledTitle')}
      text={t('security.resetCancelledText')}
      action={{
        label: t('security.dismissNotice'),
        onPress: () => pinResetCancelledStore.saveValue(false),
      }}
    />
  )
}
