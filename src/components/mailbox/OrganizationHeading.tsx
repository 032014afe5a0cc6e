import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Organization } from '@/sdk/generated/client'

import { Text } from '../Text'
import { OrganizationAvatar } from './OrganizationAvatar'

/** Longer names are set smaller, so that a German compound still fits one line. */
const MAX_LARGE_NAME_LENGTH = 24

type Props = PropsWithChildren<{ organization: Organization; isInactive?: boolean }>

/** An organization's logo, full name and category, centred above the children. */
export function OrganizationHeading({ organization, isInactive, children }: Props): ReactNode {
  const { t } = useTranslation()
  const nameVariant = organization.name.length > MAX_LARGE_NAME_LENGTH ? 'large' : 'title'

  return (
    <View className="items-center gap-3 py-1.5">
      <OrganizationAvatar organization={organization} size="large" isInactive={isInactive} />
      <View className="gap-0.5 self-stretch">
        <Text role="heading" variant={nameVariant} weight="bold" className="text-center">
          {organization.name}
        </Text>
        <Text tone="muted" className="text-center">
          {t(`organizations.categories.${organization.category}`)}
        </Text>
      </View>
      {children}
    </View>
  )
}
