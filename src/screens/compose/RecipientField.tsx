import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Banner } from '@/components/Banner'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { CardList } from '@/components/CardList'
import { ErrorText } from '@/components/ErrorText'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { OrganizationAvatar } from '@/components/mailbox/OrganizationAvatar'
import { RadioRow } from '@/components/RadioRow'
import { useRecipient } from '@/hooks/useRecipient'
import { updateDraft } from '@/services/drafts/drafts'
import {
  findActiveConnection,
  listActiveConnections,
  listOrganizations,
} from '@/services/organizations/connections'
import type { Draft } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'

/** The recipient, chosen among the active connections. That of a reply is fixed. */
export function RecipientField({ draft, error }: { draft: Draft; error?: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const connections = useMailboxStore((state) => state.connections)
  const recipient = useRecipient(draft)
  const isRevoked = recipient !== undefined && !findActiveConnection(connections, recipient.id)
  const isReply = draft.inReplyToId !== null

  const linkAction = {
    label: t('compose.linkOrganization'),
    onPress: (): void => {
      setIsSheetVisible(false)
      navigation.navigate('LinkOrganization')
    },
  }

  function selectRecipient(organizationId: string): void {
    updateDraft(draft.id, { organizationId })
    setIsSheetVisible(false)
  }

  return (
    <>
      <CardList>
        <ListRow
          overline={t('compose.recipient')}
          title={recipient?.name ?? t('compose.chooseRecipient')}
          titleLineCount={3}
          leading={
            recipient ? (
              <OrganizationAvatar organization={recipient} isInactive={isRevoked} />
            ) : (
              <IconTile icon="office-building-outline" />
            )
          }
          accessory={isReply ? null : <Icon name="chevron-down" tone="muted" />}
          onPress={isReply ? undefined : () => setIsSheetVisible(true)}
        />
      </CardList>
      {isRevoked ? (
        <Banner
          isInline
          tone="danger"
          icon="link-off"
          text={t('compose.recipientRevoked')}
          action={linkAction}
        />
      ) : (
        <ErrorText message={error} className="px-0.5" />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('compose.chooseRecipient')}
        footer={<Button variant="text" icon="plus" {...linkAction} />}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('compose.recipient')}>
          {listOrganizations(listActiveConnections(connections)).map((organization) => (
            <RadioRow
              key={organization.id}
              title={organization.name}
              leading={<OrganizationAvatar organization={organization} />}
              isSelected={organization.id === draft.organizationId}
              onPress={() => selectRecipient(organization.id)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  )
}
