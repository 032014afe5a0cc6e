import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { OrganizationAvatar } from '@/components/mailbox/OrganizationAvatar'
import { Text } from '@/components/Text'
import type { OrganizationSummary } from '@/services/organizations/summaries'

import { ConnectionStatusChip } from './ConnectionStatusChip'

/** An organization with its status and its number of messages. It opens the organization's page. */
export function OrganizationRow({ connection, messageCount }: OrganizationSummary): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { organization, status } = connection
  const isActive = status === 'active'
  const details = isActive
    ? [
        t(`organizations.categories.${organization.category}`),
        t('organizations.messageCount', { count: messageCount }),
      ]
    : [t('organizations.archivedCount', { count: messageCount })]

  return (
    <Card
      aria-label={[organization.name, t(`organizations.statuses.${status}`), ...details].join(', ')}
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Organization', { organizationId: organization.id })}
    >
      <OrganizationAvatar organization={organization} isInactive={!isActive} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
        <View className="max-w-full">
          <Text weight="semibold" numberOfLines={3}>
            {organization.name}
          </Text>
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
        </View>
        <ConnectionStatusChip status={status} />
      </View>
    </Card>
  )
}
