import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { removeAllDownloads } from '@/services/attachments/downloads'
import { showError, showToast } from '@/services/toasts'

import { ArchiveUsage } from './ArchiveUsage'
import { StorageCard } from './StorageCard'
import { useDownloadedBytes } from './useDownloadedBytes'

/** The storage used on the server and on this phone. */
export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactNode {
  const { t } = useTranslation()
  const downloadedBytes = useDownloadedBytes()
  const [isConfirming, setIsConfirming] = useState(false)

  async function confirmRemoval(): Promise<void> {
    await removeAllDownloads()
    setIsConfirming(false)
    showToast({ type: 'success', text: t('settings.downloadsRemoved') })
  }

  return (
    <Screen title={t('settings.storage')} onBack={() => navigation.goBack()}>
      <SectionHeader title={t('settings.archiveSection')} />
      <ArchiveUsage />
      <SectionHeader title={t('settings.downloadsSection')} />
      <StorageCard icon="cellphone" sizeBytes={downloadedBytes} caption={t('settings.downloads')}>
        {downloadedBytes > 0 && (
          <Button
            variant="outlined"
            icon="tray-remove"
            label={t('settings.removeDownloads')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </StorageCard>
      <Text variant="caption" tone="muted" className="px-0.5">
        {t('settings.downloadsHint')}
      </Text>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="tray-remove"
        title={t('settings.removeDownloadsTitle')}
        text={t('settings.removeDownloadsText')}
        confirmLabel={t('settings.removeDownloads')}
        onConfirm={() => confirmRemoval().catch(showError)}
        onDismiss={() => setIsConfirming(false)}
      />
    </Screen>
  )
}
