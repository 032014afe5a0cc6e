import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Action } from '@/components/ButtonBase'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { LinkFailure } from '@/services/organizations/linkFailure'

const APPEARANCES = {
  invalidInvitation: { icon: 'link-variant-off', tone: 'danger' },
  alreadyLinked: { icon: 'link-variant', tone: 'success' },
  rateLimited: { icon: 'timer-sand', tone: 'warning' },
  unreachable: { icon: 'cloud-off-outline', tone: 'warning' },
  other: { icon: 'alert-circle-outline', tone: 'danger' },
} as const

type Props = { failure: LinkFailure; onRetry: () => unknown }

/** Explains why an invitation could not be checked or redeemed, and offers the next step. */
export function InvitationFailure({ failure, onRetry }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { reason, title, text } = failure
  const goBack = (): void => navigation.goBack()
  useAnnouncement(title)

  function getPrimaryAction(): Action {
    if (reason === 'alreadyLinked' || reason === 'rateLimited')
      return { label: t('common.done'), onPress: goBack }
    if (reason !== 'invalidInvitation') return { label: t('common.retry'), onPress: onRetry }
    return {
      label: t('organizations.enterAnotherCode'),
      onPress: () => navigation.dispatch(StackActions.replace('LinkOrganization')),
    }
  }

  return (
    <Screen title={t('organizations.link')} onBack={goBack}>
      <EmptyState
        {...APPEARANCES[reason]}
        title={title}
        text={text}
        primaryAction={getPrimaryAction()}
      />
    </Screen>
  )
}
