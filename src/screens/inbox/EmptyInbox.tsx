import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/components/ButtonBase'
import { EmptyState } from '@/components/EmptyState'
import type { Connection } from '@/sdk/generated/client'

/** Asks the member to link an organization, or names those of the active `connections`. */
export function EmptyInbox({ connections }: { connections: Connection[] }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const names = connections.map(({ organization }) => organization.name)
  const linkAction: Action = {
    icon: 'plus',
    label: t('inbox.linkOrganization'),
    onPress: () => navigation.navigate('LinkOrganization'),
  }

  if (names.length === 0) {
    return (
      <EmptyState
        icon="mailbox-open-outline"
        title={t('inbox.unlinkedTitle')}
        text={t('inbox.unlinkedText')}
        primaryAction={linkAction}
      />
    )
  }

  return (
    <EmptyState
      icon="mailbox-open-outline"
      title={t('inbox.linkedTitle')}
      text={t('inbox.linkedText', {
        count: names.length,
        otherNames: names.slice(0, -1).join(', '),
        lastName: names.at(-1),
      })}
      primaryAction={{
        icon: 'pencil-outline',
        label: t('inbox.writeLetter'),
        onPress: () => navigation.navigate('Compose'),
      }}
      secondaryAction={linkAction}
    />
  )
}
