import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/Card'
import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { OrganizationHeading } from '@/components/mailbox/OrganizationHeading'
import { formatLongDate } from '@/i18n/formatDate'
import type { Connection } from '@/sdk/generated/client'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { syncedConnectionsStore } from '@/store/syncedStores'

import { ConnectionStatusChip } from './ConnectionStatusChip'
import { RevokeButton } from './RevokeButton'

/** The top of an organization's page: who it is, and since when it is linked or unlinked. */
export function ConnectionDetails({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation()
  const { organization, status, createdAt, revokedAt } = connection
  const isOffline = useConnectivityStore(selectIsOffline)
  const isActiveOnServer = syncedConnectionsStore.useStore(
    ({ value }) => value.find(({ id }) => id === connection.id)?.status === 'active',
  )

  return (
    <>
      <Card variant="panel">
        <OrganizationHeading organization={organization} isInactive={status === 'revoked'}>
          <ConnectionStatusChip status={status} />
        </OrganizationHeading>
      </Card>
      {revokedAt ? (
        <CardList>
          <ListRow
            icon="link-variant-off"
            title={t('organizations.revokedOn', { date: formatLongDate(revokedAt) })}
            subtitle={
              isOffline && isActiveOnServer
                ? t('organizations.revocationPending')
                : t('organizations.revokedText')
            }
          />
        </CardList>
      ) : (
        <CardList>
          <ListRow
            icon="calendar-check-outline"
            title={t('organizations.activeSince', { date: formatLongDate(createdAt) })}
          />
          <RevokeButton connection={connection} />
        </CardList>
      )}
    </>
  )
}
