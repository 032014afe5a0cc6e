import { useMemo, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { TransferProgress } from '@/components/documents/TransferProgress'
import { EmptyState } from '@/components/EmptyState'
import { IconHeading } from '@/components/IconHeading'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { formatFileSize } from '@/i18n/formatNumber'
import type { ScreenProps } from '@/navigation/routes'
import { summarizeExport } from '@/services/export/archiveExport'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { ScopePicker } from './ScopePicker'
import { useArchiveExport } from './useArchiveExport'

/** Exports the archive or one folder as a ZIP and hands it to the share sheet. */
export function ExportArchiveScreen({
  navigation,
  route,
}: ScreenProps<'ExportArchive'>): ReactNode {
  const { t } = useTranslation()
  const [folderId, setFolderId] = useState(route.params?.folderId)
  const folder = useMailboxStore((state) => state.folders.find(({ id }) => id === folderId) ?? null)
  const messages = useMailboxStore((state) => state.messages)
  const isOffline = useConnectivityStore(selectIsOffline)
  const summary = useMemo(() => summarizeExport(messages, folder), [messages, folder])
  const { status, completedBytes, startExport, cancelExport, shareExport } = useArchiveExport()
  const headerProps = { title: t('archiveExport.title'), onBack: () => navigation.goBack() }

  if (status === 'ready') {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="check"
          tone="success"
          title={t('archiveExport.readyTitle')}
          text={t('archiveExport.readyText')}
          primaryAction={{
            icon: 'export-variant',
            label: t('archiveExport.share'),
            onPress: shareExport,
          }}
          secondaryAction={{ label: t('common.done'), onPress: headerProps.onBack }}
        />
      </Screen>
    )
  }

  if (status === 'running') {
    const totalBytes = Math.max(summary.estimatedBytes, completedBytes, 1)
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="folder-zip-outline"
          title={t('archiveExport.exporting')}
          text={t('archiveExport.exportingText')}
          secondaryAction={{ label: t('common.cancel'), onPress: cancelExport }}
        >
          <TransferProgress
            progress={completedBytes / totalBytes}
            caption={t('archiveExport.progress', {
              completed: formatFileSize(completedBytes),
              total: formatFileSize(totalBytes),
            })}
          />
        </EmptyState>
      </Screen>
    )
  }

  const isEmptyFolder = folder !== null && summary.messageCount === 0
  return (
    <Screen
      {...headerProps}
      banner={
        isOffline && (
          <Banner tone="warning" icon="cloud-off-outline" text={t('archiveExport.offline')} />
        )
      }
      footer={
        <Button
          icon="tray-arrow-down"
          label={t('archiveExport.start')}
          isDisabled={isOffline || isEmptyFolder}
          onPress={() => startExport(folder)}
        />
      }
    >
      <Card variant="panel">
        <IconHeading
          isCompact
          icon="folder-zip-outline"
          title={t('archiveExport.heading')}
          text={t('archiveExport.text')}
        />
      </Card>
      <ScopePicker selectedFolder={folder} onSelect={setFolderId} />
      <Text variant="caption" tone="muted" className="px-0.5 pt-1">
        {t(folder ? 'archiveExport.folderNote' : 'archiveExport.archiveNote')}
      </Text>
    </Screen>
  )
}
