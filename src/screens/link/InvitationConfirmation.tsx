import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { OfflineBanner } from '@/components/mailbox/OfflineBanner'
import { OrganizationHeading } from '@/components/mailbox/OrganizationHeading'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { StatusChip } from '@/components/StatusChip'
import type { ScreenProps } from '@/navigation/routes'
import { getPlatform } from '@/platform'
import { formatInvitationCode } from '@/services/organizations/invitationCode'
import { redeemInvitation, type Invitation } from '@/services/organizations/linking'
import { showToast } from '@/services/toasts'

import { InvitationFailure } from './InvitationFailure'
import { useLinkAction } from './useLinkAction'

/** Shows who invites and what linking means. Only its Connect button redeems a code. */
export function InvitationConfirmation({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation<ScreenProps<'LinkOrganization'>['navigation']>()
  const { code, organization } = invitation

  /** Shows the new connection, unless the member was in the middle of something, such as a draft. */
  function closeScreen(): void {
    const isAboveTabs = navigation.getState().routes.at(-2)?.name === 'Tabs'
    if (isAboveTabs) navigation.popTo('Tabs', { screen: 'Organizations' })
    else navigation.goBack()
  }

  const { runAction, isPending, failure } = useLinkAction(async () => {
    await redeemInvitation(invitation)
    getPlatform().haptics.signalSuccess()
    showToast({ type: 'success', text: t('organizations.connected', { name: organization.name }) })
    if (navigation.isFocused()) closeScreen()
  })

  if (failure) return <InvitationFailure failure={failure} onRetry={runAction} />

  return (
    <Screen
      title={t('organizations.link')}
      onBack={() => navigation.goBack()}
      banner={<OfflineBanner />}
      footer={
        <>
          <Button label={t('organizations.connect')} isLoading={isPending} onPress={runAction} />
          <Button
            variant="text"
            label={t('common.cancel')}
            isDisabled={isPending}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Card variant="highlighted">
        <OrganizationHeading organization={organization}>
          <StatusChip
            isCentered
            tone="success"
            icon="check-decagram"
            label={t('organizations.codeValid', { code: formatInvitationCode(code) })}
          />
        </OrganizationHeading>
      </Card>
      <SectionHeader title={t('organizations.consequencesTitle')} />
      <CardList>
        <ListRow icon="email-outline" title={t('organizations.consequenceDelivery')} />
        <ListRow icon="eye-outline" title={t('organizations.consequenceVisibility')} />
        <ListRow icon="link-variant-off" title={t('organizations.consequenceRevocation')} />
      </CardList>
    </Screen>
  )
}
