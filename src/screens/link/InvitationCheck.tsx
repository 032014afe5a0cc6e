import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { SkeletonRows } from '@/components/SkeletonRows'
import { Text } from '@/components/Text'
import { describeLinkFailure } from '@/services/organizations/linkFailure'
import { previewInvitation } from '@/services/organizations/linking'

import { InvitationConfirmation } from './InvitationConfirmation'
import { InvitationFailure } from './InvitationFailure'

/** Checks the code of a QR code or deep link, and then shows its confirmation. */
export function InvitationCheck({ code }: { code: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useQuery({ queryKey: ['invitation', code], queryFn: () => previewInvitation(code) })

  if (query.data) return <InvitationConfirmation invitation={query.data} />
  if (query.isError) {
    return <InvitationFailure failure={describeLinkFailure(query.error)} onRetry={query.refetch} />
  }

  return (
    <Screen title={t('organizations.link')} onBack={() => navigation.goBack()}>
      <Card variant="panel">
        <View className="items-center gap-5 py-4">
          <View className="h-[76px] w-[76px] rounded-[20px] bg-divider" />
          <View className="h-4 w-3/5 rounded-full bg-divider" />
          <Text tone="muted" className="text-center">
            {t('organizations.checkingCode')}
          </Text>
        </View>
      </Card>
      <SkeletonRows rowCount={2} />
    </Screen>
  )
}
