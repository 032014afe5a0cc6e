import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/Avatar'
import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { useMailboxStore } from '@/store/mailboxStore'

/** The member's name and contact address. */
export function ProfileCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const profile = useMailboxStore((state) => state.profile)
  if (!profile) return null

  const { displayName: name, contactEmail: email } = profile
  return (
    <CardList>
      <ListRow
        leading={<Avatar name={name} category="person" />}
        title={name}
        titleLineCount={2}
        subtitle={email}
        accessibilityLabel={t('settings.editProfileLabel', { name, email })}
        onPress={onPress}
      />
    </CardList>
  )
}
