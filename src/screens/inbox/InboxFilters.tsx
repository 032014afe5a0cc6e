import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BottomSheet } from '@/components/BottomSheet'
import { FilterChip } from '@/components/FilterChip'
import { FilterChipRow } from '@/components/FilterChipRow'
import { IconTile } from '@/components/IconTile'
import { OrganizationAvatar } from '@/components/mailbox/OrganizationAvatar'
import { RadioRow } from '@/components/RadioRow'
import type { Organization } from '@/sdk/generated/client'
import { INBOX_FILTERS, type InboxFilter, type InboxMessages } from '@/services/messages/inbox'
import { listOrganizations } from '@/services/organizations/connections'
import { useMailboxStore } from '@/store/mailboxStore'

type Props = {
  inbox: InboxMessages
  filter: InboxFilter
  sender: Organization | null
  onFilterChange: (filter: InboxFilter) => void
  onSenderChange: (sender: Organization | null) => void
}

/** The Inbox's filter chips. The organization combines with each of the others. */
export function InboxFilters({
  inbox,
  filter,
  sender,
  onFilterChange,
  onSenderChange,
}: Props): ReactNode {
  const { t } = useTranslation()
  const connections = useMailboxStore((state) => state.connections)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function getChipLabel(chipFilter: InboxFilter): string {
    const label = t(`inbox.${chipFilter}`)
    const total = inbox[chipFilter].length
    return chipFilter === 'all' || total === 0 ? label : t('inbox.labelWithCount', { label, total })
  }

  function selectSender(organization: Organization | null): void {
    setIsSheetVisible(false)
    onSenderChange(organization)
  }

  return (
    <>
      <FilterChipRow>
        {INBOX_FILTERS.map((chipFilter) => (
          <FilterChip
            key={chipFilter}
            label={getChipLabel(chipFilter)}
            isSelected={chipFilter === filter}
            onPress={() => onFilterChange(chipFilter)}
          />
        ))}
        <FilterChip
          hasMenu
          label={sender?.name ?? t('inbox.organization')}
          accessibilityLabel={t('inbox.organizationFilter', {
            name: sender?.name ?? t('inbox.all'),
          })}
          isSelected={sender !== null}
          onPress={() => setIsSheetVisible(true)}
        />
      </FilterChipRow>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('inbox.organizationTitle')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('inbox.organization')}>
          <RadioRow
            title={t('inbox.allOrganizations')}
            leading={<IconTile icon="office-building-outline" size={32} />}
            isSelected={sender === null}
            onPress={() => selectSender(null)}
          />
          {listOrganizations(connections).map((organization) => (
            <RadioRow
              key={organization.id}
              title={organization.name}
              leading={<OrganizationAvatar organization={organization} size="small" />}
              isSelected={organization.id === sender?.id}
              onPress={() => selectSender(organization)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  )
}
