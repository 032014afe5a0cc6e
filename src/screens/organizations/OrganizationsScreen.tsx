import { useNavigation } from '@react-navigation/native'
import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/EmptyState'
import type { IconAction } from '@/components/IconButton'
import { TabScreen } from '@/components/mailbox/TabScreen'
import { FirstSyncState } from '@/components/messages/FirstSyncState'
import { SectionHeader } from '@/components/SectionHeader'
import { useIsAwaitingFirstSync } from '@/hooks/useIsAwaitingFirstSync'
import type { ConnectionStatus } from '@/sdk/generated/client'
import { listOrganizationSummaries } from '@/services/organizations/summaries'
import { useMailboxStore } from '@/store/mailboxStore'

import { OrganizationRow } from './OrganizationRow'

/** The tab that lists the linked and the formerly linked organizations. */
export function OrganizationsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isAwaitingFirstSync = useIsAwaitingFirstSync()
  const connections = useMailboxStore((state) => state.connections)
  const messages = useMailboxStore((state) => state.messages)
  const summaries = useMemo(
    () => listOrganizationSummaries(connections, messages),
    [connections, messages],
  )
  const title = t('navigation.organizations')
  const linkAction: IconAction = {
    icon: 'plus',
    label: t('organizations.link'),
    onPress: () => navigation.navigate('LinkOrganization'),
  }

  function renderSection(status: ConnectionStatus, sectionTitle: string): ReactNode {
    const rows = summaries.filter(({ connection }) => connection.status === status)
    if (rows.length === 0) return null
    return (
      <>
        <SectionHeader title={sectionTitle} />
        {rows.map((summary) => (
          <OrganizationRow key={summary.connection.id} {...summary} />
        ))}
      </>
    )
  }

  if (isAwaitingFirstSync) {
    return (
      <TabScreen title={title}>
        <FirstSyncState />
      </TabScreen>
    )
  }

  if (summaries.length === 0) {
    return (
      <TabScreen title={title}>
        <EmptyState
          icon="office-building-outline"
          title={t('organizations.emptyTitle')}
          text={t('organizations.emptyText')}
          primaryAction={linkAction}
        />
      </TabScreen>
    )
  }

  return (
    <TabScreen title={title} floatingAction={linkAction}>
      {renderSection('active', t('organizations.activeSection'))}
      {renderSection('revoked', t('organizations.revokedSection'))}
    </TabScreen>
  )
}
