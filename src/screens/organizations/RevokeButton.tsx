import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner } from '@/components/Banner'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { ListRow } from '@/components/ListRow'
import type { Connection } from '@/sdk/generated/client'
import { revokeConnection } from '@/services/organizations/linking'
import { outboxStore } from '@/store/outboxStore'

/** The row that revokes a connection, after a dialog that names the consequences. */
export function RevokeButton({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation()
  const { id, organization } = connection
  const [isConfirming, setIsConfirming] = useState(false)
  const unsentCount = outboxStore.useStore(
    ({ records }) =>
      [...records.values()].filter((item) => item.organizationId === organization.id).length,
  )

  function handleConfirm(): void {
    setIsConfirming(false)
    revokeConnection(id)
  }

  return (
    <>
      <ListRow
        icon="link-variant-off"
        tone="danger"
        title={t('organizations.revoke')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="link-variant-off"
        tone="danger"
        title={t('organizations.revokeTitle')}
        text={t('organizations.revokeText', { name: organization.name })}
        confirmLabel={t('organizations.revoke')}
        onConfirm={handleConfirm}
        onDismiss={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner
            isInline
            tone="warning"
            icon="alert-outline"
            text={t('organizations.revokeUnsent', { count: unsentCount })}
          />
        )}
      </ConfirmDialog>
    </>
  )
}
